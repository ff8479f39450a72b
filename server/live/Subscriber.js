import { HEARTBEAT_MS, SIGNED_OUT } from '@nameplate/common/live';
import { findSession } from '../auth/sessions.js';

// However busy the chain, a phone gets at most one message in this time.
const GATHER_MS = 50;
const TRY_AGAIN_LATER = 1013;

/** One phone's socket, and the user whose changes it may hear of. */
export class Subscriber {
  user = null;
  #services;
  #socket;
  #token;
  #topics = new Set();
  #hasAnswered = true;

  constructor(services, socket, token) {
    this.#services = services;
    this.#socket = socket;
    this.#token = token;
    const heartbeat = setInterval(() => this.#beat(), HEARTBEAT_MS);
    socket.on('pong', () => (this.#hasAnswered = true));
    socket.on('close', () => clearInterval(heartbeat));
  }

  /** Reads the user's role and stores afresh, and hangs up if the sign-in has ended. */
  async checkAccess() {
    try {
      this.user = (await findSession(this.#services, this.#token))?.user;
      if (!this.user) this.#socket.close(SIGNED_OUT);
    } catch {
      this.#socket.close(TRY_AGAIN_LATER);
    }
  }

  mayHear({ storeIds, roles }) {
    const { user } = this;
    return (
      Boolean(user) &&
      (!roles || roles.includes(user.role)) &&
      (!storeIds || storeIds.some(id => user.storeIds.includes(id)))
    );
  }

  tell(topics) {
    if (this.#topics.size === 0) setTimeout(() => this.#send(), GATHER_MS);
    for (const topic of topics) this.#topics.add(topic);
  }

  #send() {
    this.#socket.send(JSON.stringify({ topics: [...this.#topics] }));
    this.#topics.clear();
  }

  // An app cannot see pings, so it gets a message too.
  #beat() {
    if (!this.#hasAnswered) return this.#socket.terminate();
    this.#hasAnswered = false;
    this.#socket.ping();
    this.#send();
    return this.checkAccess();
  }
}
