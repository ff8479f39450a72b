const OUT_OF_VIEW_MS = 1500;

/**
 * A camera reports a code over and over while it is in view. The function made here
 * tells a new showing from those repeats: the code must have been away for a moment.
 */
export function watchSightings() {
  const lastSeen = new Map();
  return function isNewShowing(code, now = Date.now()) {
    const away = now - (lastSeen.get(code) ?? -Infinity);
    lastSeen.set(code, now);
    return away > OUT_OF_VIEW_MS;
  };
}
