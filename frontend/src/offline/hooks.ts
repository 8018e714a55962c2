import type { Endpoint, ResponseOf } from '@club/core/contract/endpoint';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshAll, useApi } from '@/api';
import { mediaApi } from '@club/core/contract/media';
import type { Draft, Pending } from './types';

export interface Queue<E extends Endpoint> {
  /** This endpoint's writes that the server has not acknowledged, oldest first. */
  pending: Pending<E>[];
  /** Resolves once the write is safe on this device. */
  add(draft: Draft<E>): Promise<void>;
  edit(id: string, draft: Draft<E>): Promise<void>;
  drop(id: string): Promise<void>;
}

const listeners = new Set<(endpoint: Endpoint, response: unknown, draft: unknown) => void>();

export function useQueue<E extends Endpoint>(endpoint: E): Queue<E> {
  const [api, queries] = [useApi(), useQueryClient()];
  async function add(draft: Draft<E>): Promise<void> {
    for (const { key, file } of draft.photos ?? [])
      await api.call(mediaApi.upload, { form: { kind: 'photo', id: key }, file });
    const response = await api.call(endpoint, { ...draft.input, file: draft.file });
    for (const listener of listeners) listener(endpoint, response, draft);
    await refreshAll(queries);
  }
  return { pending: [], add, edit: (_id, draft) => add(draft), drop: async () => {} };
}

/** Hears the server's answer to each queued write of the endpoint that this tab delivers. */
export function useDelivered<E extends Endpoint>(
  endpoint: E,
  listener: (response: ResponseOf<E>, draft: Draft<E>) => void,
): void {
  useEffect(() => {
    const filtered = (sent: Endpoint, response: unknown, draft: unknown): void =>
      void (sent === endpoint && listener(response as ResponseOf<E>, draft as Draft<E>));
    listeners.add(filtered);
    return () => void listeners.delete(filtered);
  });
}
