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

/** iOS moves the documents folder when the app is updated, so a kept file is known by its path inside it. */
const KEPT = 'outbox/';
const isKept = ({ source }: LocalFile): boolean => String(source).startsWith(KEPT);
const uriOf = (file: LocalFile): string =>
  isKept(file) ? new File(Paths.document, String(file.source)).uri : String(file.source);

export function appendFile(form: FormData, file: LocalFile): void {
  form.append('file', { uri: uriOf(file), name: file.name, type: file.type } as unknown as Blob);
}

/** Copies a picked file out of the cache, which the system may empty before the file is sent. */
export async function keepFile(file: LocalFile): Promise<LocalFile> {
  if (isKept(file)) return file;
  new Directory(Paths.document, KEPT).create({ idempotent: true });
  const kept = { ...file, source: KEPT + newId() };
  await new File(uriOf(file)).copy(new File(uriOf(kept)));
  return kept;
}

export function releaseFile(kept: LocalFile): void {
  const file = new File(uriOf(kept));
  if (file.exists) file.delete();
}

/** Downloads a file and offers it to other apps. */
export async function saveRemoteFile({ url, headers }: Remote, name: string): Promise<void> {
  const target = new File(Paths.cache, name.replace(/[^\w.-]+/g, '-'));
  await shareAsync((await File.downloadFileAsync(url, target, { headers, idempotent: true })).uri);
}

export const localImage = (file: LocalFile): ImageURISource => ({ uri: uriOf(file) });

export const remoteImage = async ({ url, headers }: Remote): Promise<ImageURISource> => ({ uri: url, headers });
