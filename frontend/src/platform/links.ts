import { parse, useLinkingURL } from 'expo-linking';

/** The last part of the path, and the parameters, of the link that the app was last opened with. */
export function useOpenedLink(): { page: string; params: Record<string, unknown> } | null {
  const url = useLinkingURL();
  if (!url) return null;
  const { hostname, path, queryParams } = parse(url);
  return { page: path || hostname || '', params: queryParams ?? {} };
}

/** Only a browser has an address bar to clear. */
export function resetAddress(): void {}

/** Whether this is a phone's browser, from which a link can go on into the installed app. */
export const inPhoneBrowser = false;
