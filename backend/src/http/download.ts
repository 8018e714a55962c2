import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

/** An answer that is a file. With a name, browsers save it instead of showing it. */
export class Download {
  constructor(
    readonly contentType: string,
    readonly content: Readable | Uint8Array | string,
    readonly fileName?: string,
  ) {}
}

export function sendDownload(reply: FastifyReply, { contentType, content, fileName }: Download): FastifyReply {
  if (fileName !== undefined) {
    const encoded = encodeURIComponent(fileName).replace(/['()*]/g, '_');
    void reply.header('content-disposition', `attachment; filename*=UTF-8''${encoded}`);
  }
  return reply.header('cache-control', 'no-store').type(contentType).send(content);
}
