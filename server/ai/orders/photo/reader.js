// Reading a photo takes a second and half a gigabyte, so a child process does it:
// one photo at a time, started on demand and stopped when idle.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { getPriority, setPriority } from 'node:os';
import { Refusal } from '../../../http/refusals.js';

export const MOST_PHOTOS_WAITING = 6;
const MOST_PIXELS = 2_500_000;
const LONGEST_SIDE = 3900;
// The detector misses text at the very edge, and cannot take a sliver.
const MARGIN = 16;
const NICENESS = 4;
const IDLE_MS = 5 * 60_000;
const PATIENCE_MS = 60_000;

let child;
let deadline;
let queue = Promise.resolve();
let waiting = 0;

function startChild() {
  const started = fork(new URL('recogniser.js', import.meta.url), {
    serialization: 'advanced',
    execArgv: [],
    env: { ORT_DISABLE_TELEMETRY: '1' },
  });
  // Postings come first when the processor is short.
  setPriority(started.pid, Math.max(getPriority(), NICENESS));
  // It ends with the server, and does not keep the server from ending.
  started.unref();
  started.channel.unref();
  return started;
}

function stopChildAfter(delay) {
  clearTimeout(deadline);
  deadline = setTimeout(() => child.kill(), delay);
  return deadline;
}

async function askChild(pixels) {
  if (!child?.connected || child.killed) child = startChild();
  const stopped = new AbortController();
  const onExit = () => stopped.abort();
  child.once('exit', onExit).send(pixels);
  stopChildAfter(PATIENCE_MS);
  try {
    const [text] = await once(child, 'message', { signal: stopped.signal });
    return text;
  } finally {
    child.off('exit', onExit);
    stopChildAfter(IDLE_MS).unref();
  }
}

/** A sharp image as the pixels that `readText` takes. */
export async function pixelsOf(image) {
  const { width, height } = (await image.metadata()).autoOrient;
  const scale = Math.min(
    1,
    Math.sqrt(MOST_PIXELS / (width * height)),
    LONGEST_SIDE / Math.max(width, height),
  );
  const { data, info } = await image
    .resize(Math.ceil(width * scale), Math.ceil(height * scale))
    .flatten({ background: 'white' })
    .extend({
      top: MARGIN,
      bottom: MARGIN,
      left: MARGIN,
      right: MARGIN,
      extendWith: 'copy',
    })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export async function readText(pixels) {
  if (waiting >= MOST_PHOTOS_WAITING)
    throw new Refusal(
      429,
      'busy',
      'Other photos are being read. Try again shortly.',
    );
  waiting += 1;
  const reading = queue.then(() => askChild(pixels));
  queue = Promise.allSettled([reading]);
  return reading.finally(() => (waiting -= 1));
}
