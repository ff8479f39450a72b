/** A clock that can be set. It never shows the same instant twice, so events keep their order. */
export function createClock() {
  let offset = 0;
  let last = 0;
  const clock = () =>
    new Date((last = Math.max(Date.now() + offset, last + 1)));
  clock.set = instant => {
    offset = new Date(instant) - Date.now();
    last = 0;
  };
  clock.advance = ({ minutes = 0, days = 0 }) => {
    offset += (days * 24 * 60 + minutes) * 60_000;
  };
  return clock;
}
