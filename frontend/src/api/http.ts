import { urlOf, type Endpoint, type InputOf, type LooseInput, type ResponseOf } from '@club/core/contract/endpoint';
import { errorBody } from '@club/core/contract/fields';
import axios, { isAxiosError } from 'axios';
import { create } from 'zustand';
import { appendFile, type Remote } from '@/platform/files';
import type { LocalFile } from '@/platform/types';

export class ApiError extends Error {
  constructor(
    /** 0 when no answer came. */
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }

  /** Whether the same request may well succeed later. */
  get passing(): boolean {
    return this.status === 0 || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export type CallInput<E extends Endpoint> = InputOf<E> & { file?: LocalFile; onProgress?: (share: number) => void };

/** Speaks to one server as one account, so a request can never go out under another account's token. */
export interface Api {
  serverUrl: string;
  token: string | null;
  call<E extends Endpoint>(endpoint: E, input: CallInput<E>): Promise<ResponseOf<E>>;
  /** Where a download is, and the headers that open it. */
  remote<E extends Endpoint>(endpoint: E, input: InputOf<E>): Remote;
}

/** Whether the last request got an answer from the server. */
export const useReachable = create<boolean>(() => true);

const TIMEOUT_MS = 30_000;
const UPLOAD_BYTES_PER_MS = 20;

function toApiError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  const refusal = errorBody.safeParse(response?.data).data?.error;
  if (response && refusal) {
    const { code, message, field } = refusal;
    return new ApiError(response.status, code, field ? message.replace(`${field}: `, '') : message, field);
  }
  if (response?.status === 413) return new ApiError(413, 'too_large', 'This is larger than the server takes');
  // Anything else came from a proxy or a Wi-Fi login page, and says nothing about the request.
  return new ApiError(0, 'offline', 'This needs a connection, and the server cannot be reached right now.');
}

function multipart(fields: LooseInput['form'], file: LocalFile): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields ?? {}))
    if (value !== undefined && value !== null) form.append(name, String(value));
  appendFile(form, file);
  return form;
}

export function createApi(serverUrl: string, token: string | null = null, onUnauthorized?: () => void): Api {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const remote: Api['remote'] = (endpoint, input) => ({
    url: serverUrl + urlOf(endpoint, input as LooseInput),
    headers,
  });

  async function call<E extends Endpoint>(endpoint: E, input: CallInput<E>): Promise<ResponseOf<E>> {
    const { body, form, file, onProgress } = input as LooseInput & CallInput<Endpoint>;
    try {
      const { data, status } = await axios.request<ResponseOf<E>>({
        ...remote(endpoint, input),
        method: endpoint.method,
        // Null keeps axios from naming a content type for a request without a body.
        ...(!file && body === undefined && { headers: { ...headers, 'Content-Type': null } }),
        data: file ? multipart(form, file) : body,
        timeout: file ? 4 * TIMEOUT_MS + Math.round((file.size ?? 0) / UPLOAD_BYTES_PER_MS) : TIMEOUT_MS,
        onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
      });
      if (status !== 204 && typeof data !== 'object') throw new Error('Not an answer of the API');
      useReachable.setState(true);
      return data;
    } catch (cause) {
      const error = toApiError(cause);
      useReachable.setState(error.status !== 0);
      if (error.status === 401) onUnauthorized?.();
      throw error;
    }
  }

  return { serverUrl, token, call, remote };
}
