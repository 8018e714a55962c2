import { CLOSED_UNAUTHORIZED, type RealtimeEvent } from '@club/core/contract/realtime';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

export interface Listener {
  onEvent(event: RealtimeEvent): void;
  /** Events may have been missed until now. `again` is false when the very first attempt got through. */
  onReady(again: boolean): void;
  onRefused(): void;
}

export interface Connection {
  /** Starts afresh without waiting, because the socket may have died unnoticed. */
  renew(): void;
  close(): void;
}

/** Keeps a socket to the server's `/realtime` open. */
export function connect(serverUrl: string, token: string, listener: Listener): Connection {
  let socket: WebSocket | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  let attempts = 0;

  function close(): void {
    clearTimeout(retry);
    if (!socket) return;
    socket.onmessage = socket.onclose = socket.onopen = null;
    socket.close();
  }

  function renew(): void {
    close();
    attempts += 1;
    const opened = (socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/realtime`));
    opened.onopen = () => opened.send(JSON.stringify({ token, hints: true }));
    // Each error is followed by a close.
    opened.onerror = () => {};
    opened.onmessage = ({ data }) => {
      const message = JSON.parse(String(data)) as RealtimeEvent | { type: 'ready' };
      if (message.type !== 'ready') return listener.onEvent(message);
      retryMs = FIRST_RETRY_MS;
      listener.onReady(attempts > 1);
    };
    opened.onclose = ({ code }) => {
      if (code === CLOSED_UNAUTHORIZED) listener.onRefused();
      // The random part keeps a whole club from coming back in the same instant after a restart.
      retry = setTimeout(renew, retryMs * (0.5 + Math.random() / 2));
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    };
  }

  renew();
  return { renew, close };
}
