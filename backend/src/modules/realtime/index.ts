import websocket from '@fastify/websocket';
import type { Module } from '../../http/route';
import { serveSocket } from './socket';

/** A client sends nothing but its greeting. */
const MAX_MESSAGE_BYTES = 1024;

export const realtimeModule: Module = {
  routes: [],
  async setUp(app, services) {
    await app.register(websocket, {
      options: { maxPayload: MAX_MESSAGE_BYTES },
      // Phones drop off all day, which is nothing to log.
      errorHandler: (_error, socket) => socket.terminate(),
    });
    const config = { who: 'anyone who sends a token as the first message' };
    app.get('/realtime', { websocket: true, config }, (socket) => serveSocket(socket, services));
  },
};
