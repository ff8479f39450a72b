// What the server and a phone agree on for live updates.

/** What a change can be about. */
export const TOPICS = [
  'access',
  'accounts',
  'company',
  'documents',
  'insight',
  'jobs',
  'parties',
  'products',
  'reports',
  'stock',
  'subsidy',
];

/** The server says something at least this often. */
export const HEARTBEAT_MS = 25_000;

/** The code with which a socket closes when its token is no good. */
export const SIGNED_OUT = 4401;
