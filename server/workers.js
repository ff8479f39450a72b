import { Piscina } from 'piscina';
import { Refusal } from './http/refusals.js';

const MOST_WAITING = 32;
const IDLE_MS = 60_000;

/**
 * Makes a function that calls the default export of a module in a thread of its
 * own, so that long work holds up no posting. The thread starts with the first
 * call and gives its memory back when idle. Input and answer are plain data.
 */
export function inWorker(moduleUrl) {
  const pool = new Piscina({
    filename: moduleUrl.href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
    // Otherwise an idle thread is frozen, and cannot finish closing a connection.
    atomics: 'disabled',
    // Under limits V8 collects sooner, which keeps the thread far smaller than they are.
    resourceLimits: {
      maxYoungGenerationSizeMb: 12,
      maxOldGenerationSizeMb: 512,
    },
  });
  return async input => {
    if (pool.queueSize >= MOST_WAITING)
      throw new Refusal(429, 'busy', 'The server is busy. Try again shortly.');
    return pool.run(input);
  };
}
