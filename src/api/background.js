// What the app does by itself. Whatever keeps running answers how to stop it.
import { TOPICS } from '@nameplate/common/live';
import { isOnline, useConnection } from '../store/connection';
import { useDevice } from '../store/device';
import { client } from './client';
import { listenLive } from './live';
import { sendQueue } from './queue';
import { reload } from './reload';
import { syncCopy } from './sync';

const PROBE_EVERY_MS = 4000;
const RETRY_EVERY_MS = 30_000;
const COPIED_TOPICS = ['products', 'stock', 'parties', 'accounts'];

/** Any call tells the client whether the server is there, and whether we are still signed in. */
export const probe = () => client.get('/me').catch(() => {});

/** The phone knows at once when it has no network, but only the server can show that it is back. */
export const watchNetwork = () =>
  useDevice.getState().network.subscribe(isConnected => {
    if (!isConnected) useConnection.setState({ isOnline: false });
    else if (!isOnline()) probe();
  });

/** Moves the open screens between the server's data and the phone's copy. */
export const followConnection = () =>
  useConnection.subscribe(
    (now, before) => now.isOnline !== before.isOnline && reload(TOPICS),
  );

export function workOffline() {
  const timer = setInterval(probe, PROBE_EVERY_MS);
  return () => clearInterval(timer);
}

function onChange(topics) {
  reload(topics);
  if (topics.some(topic => COPIED_TOPICS.includes(topic))) syncCopy();
}

export const catchUp = () => Promise.all([sendQueue(), syncCopy()]);

export function workOnline(token) {
  catchUp();
  const timer = setInterval(catchUp, RETRY_EVERY_MS);
  const hangUp = listenLive(token, { onChange, onBreak: probe });
  return () => {
    clearInterval(timer);
    hangUp();
  };
}
