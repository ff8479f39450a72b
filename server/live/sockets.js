import websocket from '@fastify/websocket';
import { PUBLIC } from '../http/access.js';
import { Subscriber } from './Subscriber.js';
import { createAudience } from './audience.js';
import { listenForChanges } from './listen.js';

const TOKEN_WAIT_MS = 10_000;
const MAX_TOKEN_BYTES = 256;

/**
 * Serves /api/live. A phone's first and only message is its token, which in the
 * address would end up in logs. It is then sent `{ topics }` as things change.
 */
export async function serveLiveUpdates(app, services) {
  const audience = createAudience();

  function greet(socket) {
    const deadline = setTimeout(() => socket.terminate(), TOKEN_WAIT_MS);
    socket.on('close', () => clearTimeout(deadline));
    socket.once('message', async token => {
      clearTimeout(deadline);
      const subscriber = new Subscriber(services, socket, String(token));
      await subscriber.checkAccess();
      if (socket.readyState === socket.OPEN)
        socket.on('close', audience.add(subscriber));
    });
  }

  await app.register(websocket, {
    options: { maxPayload: MAX_TOKEN_BYTES },
    // A phone that has lost its signal would never answer a polite goodbye.
    async preClose() {
      for (const socket of app.websocketServer.clients) socket.terminate();
      app.websocketServer.close();
    },
  });
  app.get(
    '/api/live',
    { websocket: true, config: { access: PUBLIC }, schema: { hide: true } },
    greet,
  );

  let stopListening;
  app.addHook('onListen', async () => {
    stopListening = listenForChanges(
      { db: services.db, log: app.log },
      { onChange: audience.relay, onListening: audience.catchUpAll },
    );
  });
  app.addHook('onClose', async () => stopListening?.());
}
