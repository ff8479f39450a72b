import { paced } from '../utils/turns';
import { queryClient } from './queryClient';

const REST_MS = 600;

// Every posting announces 'stock'. A path that is not listed reloads on any change.
const TOPICS_BY_PATH = [
  [
    /^\/(me|stores|warehouses|staff|invites|subscription)\b/,
    ['access', 'company'],
  ],
  [/^\/products\/labels/, ['products']],
  [/^\/(products|stock)\b/, ['products', 'stock']],
  [/^\/ai\/(calls|customers|segments|service-lives)\b/, ['insight']],
  [/^\/ai\/(allowance|reports)\b/, ['company', 'reports']],
];

const changed = new Set();

function isAffected(path, topics) {
  const [, watched] = TOPICS_BY_PATH.find(([paths]) => paths.test(path)) ?? [];
  return !watched || watched.some(topic => topics.has(topic));
}

const reloadChanged = paced(() => {
  const topics = new Set(changed);
  changed.clear();
  return queryClient.invalidateQueries({
    // A key that is no path marks a query that must not repeat by itself.
    predicate: ({ queryKey: [key] }) =>
      key.startsWith('/') && isAffected(key, topics),
  });
}, REST_MS);

/** Reloads what the open screens show of these topics, at a pace that a busy chain cannot raise. */
export function reload(topics) {
  for (const topic of topics) changed.add(topic);
  reloadChanged();
}
