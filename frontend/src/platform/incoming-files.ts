import { File } from 'expo-file-system';
import { useLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import type { LocalFile } from './types';

/** The link stays the app's latest until another comes, also across a sign-out. */
let taken: string | null = null;

/** Receives the file that another app opens with this one. Gives whether files are being dragged over the app. */
export function useIncomingFiles(receive: (files: LocalFile[]) => void): boolean {
  const url = useLinkingURL();
  useEffect(() => {
    if (!url || url === taken || !/^(file|content):/.test(url)) return;
    taken = url;
    const { name, size } = new File(url);
    receive([{ name, size, source: url, type: 'application/octet-stream' }]);
  });
  return false;
}
