export const builtInServerUrl: string | null = window.location.origin;
