import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ImageURISource } from 'react-native';
import { newId } from './device';
import type { LocalFile } from './types';

export interface Remote {
  url: string;
  headers: Record<string, string>;
}

/** Phones know no type for FIT or GPX, so any file can be picked. */
export async function pickFiles({ multiple = false } = {}): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ type: '*/*', multiple });
  return (assets ?? []).map(({ name, size, uri, mimeType }) => ({
    name,
    size,
    source: uri,
    type: mimeType ?? 'application/octet-stream',
  }));
}

export function appendFile(form: FormData, { name, type, source }: LocalFile): void {
  form.append('file', { uri: source, name, type } as unknown as Blob);
}

/** Copies a picked file out of the cache, which the system may empty before the file is sent. */
export async function keepFile(file: LocalFile): Promise<LocalFile> {
  const folder = new Directory(Paths.document, 'outbox');
  folder.create({ idempotent: true });
  const kept = new File(folder, newId());
  await new File(String(file.source)).copy(kept);
  return { ...file, source: kept.uri };
}

export function releaseFile({ source }: LocalFile): void {
  const file = new File(String(source));
  if (file.exists) file.delete();
}

/** Downloads a file and offers it to other apps. */
export async function saveRemoteFile({ url, headers }: Remote, name: string): Promise<void> {
  const target = new File(Paths.cache, name.replace(/[^\w.-]+/g, '-'));
  await shareAsync((await File.downloadFileAsync(url, target, { headers, idempotent: true })).uri);
}

export const localImage = ({ source }: LocalFile): ImageURISource => ({ uri: String(source) });

export const remoteImage = async ({ url, headers }: Remote): Promise<ImageURISource> => ({ uri: url, headers });
