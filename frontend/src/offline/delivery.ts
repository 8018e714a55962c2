import type { Endpoint, InputOf, LooseInput } from '@club/core/contract/endpoint';
import { mediaApi } from '@club/core/contract/media';
import { ApiError, type Api } from '@/api/http';
import type { StoredWrite } from './types';

/** Where each queued create's record lives, for an edit or a drop that comes after the create may have arrived. */
const RECORD_PATHS: Record<string, string> = {
  '/food-entries': '/food-entries/:id',
  '/clubs/:id/posts': '/posts/:id',
  '/posts/:id/replies': '/replies/:id',
};

export const canBeTakenBack = ({ endpoint }: StoredWrite): boolean => endpoint.path in RECORD_PATHS;

function followUp(api: Api, method: 'PATCH' | 'DELETE', { endpoint, input }: StoredWrite): Promise<unknown> {
  const body = (input as LooseInput).body as { id: string };
  const record: Endpoint = { ...endpoint, method, path: RECORD_PATHS[endpoint.path]! };
  return api.call(record, { params: { id: body.id }, ...(method === 'PATCH' && { body }) } as InputOf<Endpoint>);
}

/** Makes the server match one stored write. Each step is safe to repeat. */
export async function deliver(api: Api, write: StoredWrite, onProgress: (share: number) => void): Promise<unknown> {
  if (write.dropped) {
    return followUp(api, 'DELETE', write).catch((error: unknown) => {
      if (!(error instanceof ApiError && error.status === 404)) throw error;
    });
  }
  const { endpoint, input, file, photos = [] } = write;
  for (const [index, photo] of photos.entries()) {
    const form = { kind: 'photo', id: photo.key } as const;
    await api.call(mediaApi.upload, {
      form,
      file: photo.file,
      onProgress: (share) => onProgress((index + share) / photos.length),
    });
  }
  const answer = await api.call(endpoint, { ...input, ...(file && { file, onProgress }) });
  // A create that had arrived before the edit answers with the old record, and changes nothing.
  return write.editedSinceSent && canBeTakenBack(write) ? followUp(api, 'PATCH', write) : answer;
}
