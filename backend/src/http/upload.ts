import type { Readable } from 'node:stream';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { invalid, tooLarge } from './refusal';
import { validated } from './validation';

export interface SizeLimit {
  bytes: number;
  /** Names the limit, for the refusal. */
  message: string;
}

export interface Upload<Fields> {
  fields: Fields;
  fileName: string;
  /** The file's bytes. Reading fails with a 413 as soon as they pass the limit. */
  chunks(limit: SizeLimit): AsyncGenerator<Buffer>;
}

/** Room for the text fields and part headers around the file. */
const ENVELOPE_BYTES = 16_384;

/** Reads a multipart request up to the start of its file. */
export async function openUpload<T extends z.ZodType>(request: FastifyRequest, form: T): Promise<Upload<z.output<T>>> {
  const part = request.isMultipart() ? await request.file().catch(() => undefined) : undefined;
  if (!part) throw invalid('file', 'Send a multipart form with the file as its last part');
  const fields = Object.entries(part.fields).flatMap(([name, field]) =>
    field && 'value' in field && field.value !== '' ? [[name, field.value]] : [],
  );
  const file: Readable = part.file;
  return {
    fields: validated(form, Object.fromEntries(fields)),
    fileName:
      part.filename
        .replace(/\p{Cc}/gu, '')
        .slice(-200)
        .toWellFormed() || 'file',
    async *chunks(limit) {
      if (Number(request.headers['content-length']) > limit.bytes + ENVELOPE_BYTES) throw tooLarge(limit.message);
      let bytes = 0;
      for await (const chunk of file as AsyncIterable<Buffer>) {
        bytes += chunk.length;
        if (bytes > limit.bytes) throw tooLarge(limit.message);
        yield chunk;
      }
    },
  };
}
