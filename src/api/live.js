import { HEARTBEAT_MS } from '@nameplate/common/live';
import { useDevice } from '../store/device';

const SILENCE_MS = 2 * HEARTBEAT_MS;
const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 15_000;

// At random, so that phones do not all return to a restarted server at once.
const pauseAfter = failures =>
  Math.min(FIRST_RETRY_MS * 2 ** failures, LAST_RETRY_MS) *
  (0.5 + Math.random() / 2);

/**
 * Hears from the server which topics have changed, reconnecting after a break.
 * The first message on each connection names them all. Answers how to stop.
 */
export function listenLive(token, { onChange, onBreak }) {
  const { server, network } = useDevice.getState();
  let socket;
  let timer;
  let failures = 0;

  function after(delay, action) {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }

  function hangUp() {
    clearTimeout(timer);
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  }

  function startOver() {
    hangUp();
    after(pauseAfter(failures++), connect);
    onBreak();
  }

  function connect() {
    socket = network.openSocket(
      `${server.url.replace(/^http/, 'ws')}/api/live`,
    );
    after(SILENCE_MS, startOver);
    socket.onopen = () => socket.send(token);
    socket.onclose = startOver;
    socket.onmessage = ({ data }) => {
      failures = 0;
      after(SILENCE_MS, startOver);
      const { topics } = JSON.parse(data);
      if (topics.length > 0) onChange(topics);
    };
  }

  connect();
  return hangUp;
}
