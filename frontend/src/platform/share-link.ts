import { Share } from 'react-native';

/** Opens the share sheet. Null in a browser that has none. */
export const shareLink: ((text: string, url: string) => Promise<unknown>) | null = (text, url) =>
  Share.share({ message: `${text} ${url}` });
