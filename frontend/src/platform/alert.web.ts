export const askNatively = null;
