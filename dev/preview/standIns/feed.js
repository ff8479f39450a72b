import { create } from 'zustand';

/** Carries typed text to whatever started listening last. Text sent too early waits for it. */
export function createFeed() {
  const useListeners = create(() => []);
  const waiting = [];
  const change = update => useListeners.setState(update, true);

  function deliver() {
    while (waiting.length > 0 && useListeners.getState().length > 0)
      useListeners.getState().at(-1)(waiting.shift());
  }

  return {
    useIsHeard: () => useListeners(listeners => listeners.length > 0),
    send(text) {
      waiting.push(text);
      deliver();
    },
    listen(listener) {
      change(listeners => [...listeners, listener]);
      setTimeout(deliver);
      return () => change(all => all.filter(other => other !== listener));
    },
  };
}
