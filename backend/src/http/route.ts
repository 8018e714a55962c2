import type { Endpoint, ParsedInputOf, ResponseOf } from '@club/core/contract/endpoint';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import type { Job } from '../infra/jobs';
import type { Services } from '../services';
import type { Access } from './access';
import { identify, type Caller } from './caller';
import { Download, sendDownload } from './download';
import { forbidden, Refusal } from './refusal';
import { validated } from './validation';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. The app refuses to start with an API route that doesn't say. */
    who?: string;
  }
}

export interface Route {
  endpoint: Endpoint;
  who: string;
  register(app: FastifyInstance, services: Services): void;
}

/** One area of the API. */
export interface Module {
  routes: Route[];
  jobs?: Job[];
  /** For what is not a plain request, such as a WebSocket. */
  setUp?(app: FastifyInstance, services: Services): void | Promise<void>;
}

type Input<E extends Endpoint> = Omit<ParsedInputOf<E>, 'form'> & { request: FastifyRequest };
type Answer<E extends Endpoint> = Promise<E extends { response: unknown } ? ResponseOf<E> : Download | void>;
type ParamsOf<E extends Endpoint> = ParsedInputOf<E> extends { params: infer P } ? P : unknown;

function schemaOf({ summary, params, query, body, form, response }: Endpoint, who: string): FastifySchema {
  return {
    summary,
    description: `Who may call it: ${who}.${form ? ' Multipart: the text fields first, then `file`.' : ''}`,
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(response && { response: { 200: response } }),
  };
}

function define<Admitted extends object>(
  endpoint: Endpoint,
  who: string,
  admit: (request: FastifyRequest, services: Services) => Promise<Admitted>,
  handle: (input: never, services: Services) => Promise<unknown>,
): Route {
  const admissions = new WeakMap<FastifyRequest, Admitted>();
  const register = (app: FastifyInstance, services: Services): void =>
    void app.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: schemaOf(endpoint, who),
      config: { who },
      // Before the body is read, so that a stranger can neither probe validation nor send a large file.
      onRequest: async (request) => void admissions.set(request, await admit(request, services)),
      async handler(request, reply): Promise<FastifyReply> {
        const { params, query, body } = request;
        const answer = await handle({ params, query, body, request, ...admissions.get(request) } as never, services);
        if (answer instanceof Download) return sendDownload(reply, answer);
        return reply
          .header('cache-control', 'no-store')
          .code(endpoint.response ? 200 : 204)
          .send(endpoint.response && answer);
      },
    });
  return { endpoint, who, register };
}

/** A route for signed-in callers whom `access` admits. The answer is cut down to the endpoint's response schema. */
export function route<E extends Endpoint, Grant>(
  endpoint: E,
  access: Access<ParamsOf<E>, Grant>,
  handle: (input: Input<E> & { caller: Caller; grant: Grant }, services: Services) => Answer<E>,
): Route {
  async function admit(request: FastifyRequest, services: Services): Promise<{ caller: Caller; grant: Grant }> {
    const caller = await identify(services, /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1]);
    if (caller.tokenKind === 'uploadKey' && !access.admitsUploadKey)
      throw forbidden('An upload key can only upload workouts');
    if (caller.deletionRequestedAt && !access.admitsPendingDeletion) {
      throw new Refusal(403, 'deletion_pending', 'This account is about to be deleted. Cancel that to use it again.');
    }
    const params = endpoint.params && validated(endpoint.params, request.params);
    return { caller, grant: await access.check(services.db, caller, params as ParamsOf<E>) };
  }
  return define(endpoint, access.who, admit, handle);
}

export const ANYONE = 'anyone';

export function publicRoute<E extends Endpoint>(
  endpoint: E,
  handle: (input: Input<E>, services: Services) => Answer<E>,
): Route {
  return define(endpoint, ANYONE, async () => ({}), handle);
}
