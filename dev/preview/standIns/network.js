import axios, { AxiosError } from 'axios';
import { useSwitches } from './switches';

const SLOW_MS = 3000;
const FAILURE = JSON.stringify({
  code: 'server_error',
  message: 'The server ran into a problem. Try again.',
});

const isConnected = () => navigator.onLine && !useSwitches.getState().isOffline;

const listeners = new Set();
let wasConnected = isConnected();

function reportChange() {
  if (isConnected() === wasConnected) return;
  wasConnected = isConnected();
  for (const listener of listeners) listener(wasConnected);
}
addEventListener('online', reportChange);
addEventListener('offline', reportChange);
useSwitches.subscribe(reportChange);

export const network = {
  subscribe(listener) {
    listeners.add(listener);
    listener(isConnected());
    return () => void listeners.delete(listener);
  },

  openSocket(url) {
    const socket = new WebSocket(url);
    const stop = network.subscribe(isUp => isUp || socket.close());
    socket.addEventListener('close', stop);
    return socket;
  },
};

const failureOf = config =>
  new AxiosError('Failing', AxiosError.ERR_BAD_RESPONSE, config, null, {
    status: 500,
    headers: { 'content-type': 'application/json' },
    data:
      config.responseType === 'arraybuffer'
        ? new TextEncoder().encode(FAILURE).buffer
        : FAILURE,
  });

/** Sends the app's calls to the real server, through whatever trouble is switched on. */
export async function adapter(config) {
  const { isSlow, isFailing } = useSwitches.getState();
  if (isSlow) await new Promise(resolve => setTimeout(resolve, SLOW_MS));
  if (!isConnected())
    throw new AxiosError('Offline', AxiosError.ERR_NETWORK, config);
  if (isFailing) throw failureOf(config);
  return axios.getAdapter('xhr')(config);
}
