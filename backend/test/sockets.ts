import { once } from 'node:events';
import WebSocket from 'ws';

/** Opens `/realtime` and sends the greeting, if any. `heard` collects what follows `ready`. */
export async function openSocket(url, greeting = undefined) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/realtime`);
  const heard = [];
  const closed = once(socket, 'close').then(([code]) => code);
  const ready = new Promise((resolve) =>
    socket.on('message', (data) => {
      const message = JSON.parse(String(data));
      if (message.type === 'ready') resolve(message);
      else heard.push(message);
    }),
  );
  await once(socket, 'open');
  if (greeting) socket.send(typeof greeting === 'string' ? greeting : JSON.stringify(greeting));
  return { socket, heard, closed, ready };
}

export async function listenAs(url, { token }, hints = undefined) {
  const opened = await openSocket(url, { token, hints });
  await opened.ready;
  return opened;
}
