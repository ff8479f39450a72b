import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { CHANNEL } from './publish.js';

const RETRY_MS = 500;
const PATIENCE_MS = 10_000;

/**
 * Hears what every server process publishes, on a connection of its own that it
 * reopens when cut. Changes made meanwhile are lost, hence `onListening`.
 * Answers the function that stops it.
 */
export function listenForChanges({ db, log }, { onChange, onListening }) {
  const stopper = new AbortController();
  const { signal } = stopper;

  async function listenUntilCut() {
    const client = new pg.Client({
      ...db.connection,
      application_name: 'nameplate live',
      connectionTimeoutMillis: PATIENCE_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: PATIENCE_MS,
    });
    const report = error =>
      signal.aborted ||
      log.warn({ code: error.code }, 'live updates interrupted');
    client.on('error', report);
    client.on('notification', ({ payload }) => onChange(JSON.parse(payload)));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      onListening();
      await once(client, 'error', { signal });
    } catch (error) {
      report(error);
    }
    await client.end();
  }

  async function keepListening() {
    while (!signal.aborted) {
      await listenUntilCut();
      await sleep(RETRY_MS, null, { signal }).catch(() => {});
    }
  }

  const listening = keepListening();
  return () => {
    stopper.abort();
    return listening;
  };
}
