import type { z } from 'zod';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface Schemas {
  params?: z.ZodType;
  query?: z.ZodType;
  /** A JSON body. */
  body?: z.ZodType;
  /** The text fields of a multipart body, which come before its one `file` part. */
  form?: z.ZodType;
  /** A JSON answer. Without one, the answer is empty or a download. */
  response?: z.ZodType;
}

/** One route of the API. The server validates with it and the app calls through it. */
export interface Endpoint extends Schemas {
  method: Method;
  path: string;
  summary: string;
}

export function endpoint<const S extends Schemas>(
  line: `${Method} /${string}`,
  summary: string,
  schemas: S,
): S & Pick<Endpoint, 'method' | 'path' | 'summary'> {
  const [method, path] = line.split(' ') as [Method, string];
  return { ...schemas, method, path, summary };
}

type Part = 'params' | 'query' | 'body' | 'form';

/** What a caller passes to an endpoint. */
export type InputOf<E extends Endpoint> = { [K in Part & keyof E]: z.input<E[K]> };

/** The same after validation, as a handler receives it. */
export type ParsedInputOf<E extends Endpoint> = { [K in Part & keyof E]: z.output<E[K]> };

export type ResponseOf<E extends Endpoint> = E extends { response: z.ZodType } ? z.output<E['response']> : void;

export interface LooseInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  form?: Record<string, unknown>;
}

/** The path and query string of a call. Absent values are left out and arrays are joined by commas. */
export function urlOf({ path }: Pick<Endpoint, 'path'>, { params = {}, query = {} }: LooseInput): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}
