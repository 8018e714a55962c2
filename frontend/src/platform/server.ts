/** The server that this build was made for. Without one, the app asks for the address. */
export const builtInServerUrl: string | null = process.env.EXPO_PUBLIC_SERVER_URL ?? null;
