import axios, { AxiosError } from 'axios';
import { useSwitches } from './switches';

const SLOW_MS = 3000;
const FAILURE = {
  status: 500,
  data: {
    code: 'server_error',
    message: 'The server ran into a problem. Try again.',
  },
};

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

/** Sends the app's calls to the real server, through whatever trouble is switched on. */
export async function adapter(config) {
  const { isSlow, isFailing } = useSwitches.getState();
  if (isSlow) await new Promise(resolve => setTimeout(resolve, SLOW_MS));
  if (!isConnected())
    throw new AxiosError('Offline', AxiosError.ERR_NETWORK, config);
  if (isFailing)
    throw new AxiosError(
      'Failing',
      AxiosError.ERR_BAD_RESPONSE,
      config,
      null,
      FAILURE,
    );
  return axios.getAdapter('xhr')(config);
}
