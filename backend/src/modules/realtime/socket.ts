import { CLOSED_UNAUTHORIZED, FEED_EVENT_TYPES, greeting, type RealtimeEvent } from '@club/core/contract/realtime';
import type { WebSocket } from '@fastify/websocket';
import { identify } from '../../http/caller';
import { Refusal, unauthorized } from '../../http/refusal';
import type { Services } from '../../services';

const GREETING_LIMIT_MS = 5000;
/** Short enough that proxies keep a quiet connection open. */
const PING_MS = 30_000;
/** Catches a token that expired, and a change that was announced while the database was away. */
const RECHECK_MS = 5 * 60_000;
const CLOSED_SERVER_ERROR = 1011;

async function userOf(services: Services, token: string): Promise<string> {
  const caller = await identify(services, token);
  if (caller.tokenKind !== 'signIn' || caller.deletionRequestedAt) throw unauthorized('This token cannot listen');
  return caller.id;
}

async function clubsOf(services: Services, token: string): Promise<Set<string>> {
  const userId = await userOf(services, token);
  const rows = await services.db.selectFrom('currentMembers').select('clubId').where('userId', '=', userId).execute();
  return new Set(rows.map((row) => row.clubId));
}

function readGreeting(message: string): { token: string; hints?: boolean } {
  try {
    return greeting.parse(JSON.parse(message));
  } catch {
    throw unauthorized('Send {"token": "…"} first');
  }
}

const isHint = ({ type }: RealtimeEvent): boolean => !FEED_EVENT_TYPES.some((each) => each === type);

/** Passes on the events that the socket's user may hear, for as long as it is open. */
async function relay(
  socket: WebSocket,
  services: Services,
  message: string,
  fail: (error: unknown) => void,
): Promise<void> {
  const { token, hints } = readGreeting(message);
  const userId = await userOf(services, token);
  if (socket.readyState !== socket.OPEN) return;

  // Checks and events share one queue, so that nothing after a change of access is judged by the clubs from before it.
  let queue = Promise.resolve();
  let clubIds = new Set<string>();
  const inTurn = (step: () => void | Promise<void>): void => void (queue = queue.then(step).catch(fail));
  const recheck = (): void => inTurn(async () => void (clubIds = await clubsOf(services, token)));
  const send = (sent: RealtimeEvent | { type: 'ready' }): void => socket.send(JSON.stringify(sent));

  const unsubscribe = services.bus.subscribe((event) => {
    if ('userId' in event && event.userId.toLowerCase() !== userId) return;
    if (event.type === 'access.changed') recheck();
    if (hints || !isHint(event)) inTurn(() => void (('userId' in event || clubIds.has(event.clubId)) && send(event)));
  });
  const rechecks = setInterval(recheck, RECHECK_MS);
  socket.once('close', () => {
    unsubscribe();
    clearInterval(rechecks);
  });
  recheck();
  inTurn(() => send({ type: 'ready' }));
}

export function serveSocket(socket: WebSocket, services: Services): void {
  function fail(error: unknown): void {
    if (error instanceof Refusal) return socket.close(CLOSED_UNAUTHORIZED, error.message);
    services.log.warn({ err: error }, 'could not check who a socket belongs to');
    socket.close(CLOSED_SERVER_ERROR);
  }
  const impatience = setTimeout(() => fail(unauthorized('No token came')), GREETING_LIMIT_MS);
  socket.once('message', (message) => {
    clearTimeout(impatience);
    relay(socket, services, String(message), fail).catch(fail);
  });

  let answered = true;
  socket.on('pong', () => (answered = true));
  const pings = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, PING_MS);
  socket.once('close', () => {
    clearTimeout(impatience);
    clearInterval(pings);
  });
}
