import { once } from 'node:events';
import WebSocket from 'ws';

/** A socket on which a token has been sent. */
export async function openSocket({ url }, token) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/live`);
  const heard = new Set();
  socket.on('message', message => {
    for (const topic of JSON.parse(message).topics) heard.add(topic);
  });
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(token);

  return {
    closed,
    close: () => socket.close(),

    /** Waits for a topic, and answers all that were heard since the last call. */
    async hear(topic) {
      while (!heard.has(topic)) await once(socket, 'message');
      const topics = [...heard].sort();
      heard.clear();
      return topics;
    },
  };
}

/** A person's socket, once it has been told to catch up. */
export async function listenAs(server, person) {
  const socket = await openSocket(server, person.token);
  await socket.hear('access');
  return socket;
}
