/** The props of the Pill for a counted line's difference from the book. */
export function differenceOf({ difference }, format) {
  if (difference === 0) return { label: 'Matches', tone: 'good' };
  return difference > 0
    ? { label: `${format.count(difference)} over`, tone: 'neutral' }
    : { label: `${format.count(-difference)} short`, tone: 'bad' };
}

export const differs = ({ difference, missing = [], flags }) =>
  difference !== 0 || missing.length > 0 || flags.length > 0;
