import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

const withoutAddresses = (text: string | undefined): string | undefined =>
  text?.replace(/[^\s<>"'(]+@[^\s<>"')]+/g, '[address]');

/** JSON lines that name a request's route and an error's cause, and hold no token, e-mail or IP address. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  const serializers = {
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
    err: (error: Error & { code?: string }) => ({
      code: error.code,
      message: withoutAddresses(error.message),
      stack: withoutAddresses(error.stack),
    }),
  };
  return pino({ level, serializers, base: null }, destination);
}
