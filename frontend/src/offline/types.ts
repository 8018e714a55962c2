import type { Endpoint, InputOf } from '@club/core/contract/endpoint';
import type { LocalFile } from '@/platform/types';

export interface QueuedPhoto {
  /** Made with `newId()`, and named in the write's body. */
  key: string;
  file: LocalFile;
}

/** A write that waits on this device. Its input carries a client-made id, so that sending it twice saves it once. */
export interface Draft<E extends Endpoint> {
  /** What the list of waiting items calls it, such as "Food: rice". */
  label: string;
  input: InputOf<E>;
  /** The file of a multipart endpoint. */
  file?: LocalFile;
  /** Uploaded before the write itself. */
  photos?: QueuedPhoto[];
}

export interface Pending<E extends Endpoint = Endpoint> extends Draft<E> {
  id: string;
  queuedAt: string;
  /** Why the server refused it. It then stays until it is edited or dropped. */
  refusal: string | null;
  /** From 0 to 1 while its files go up. */
  progress: number | null;
}

/** A write as the device store holds it. */
export interface StoredWrite extends Omit<Pending, 'progress'> {
  endpoint: Pick<Endpoint, 'method' | 'path' | 'summary'>;
  /** Rises with each edit or drop, so that the answer to an older version does not retire a newer one. */
  revision: number;
  /** Set before it is sent. While this is true, the server may have it even though no answer came. */
  maybeSaved: boolean;
  editedSinceSent: boolean;
  dropped: boolean;
}
