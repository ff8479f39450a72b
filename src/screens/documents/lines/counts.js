export const differs = ({ difference, missing = [], flags }) =>
  difference !== 0 || missing.length > 0 || flags.length > 0;

/** The props of the Pill for a counted line's `outcome`. */
export function differenceOf(outcome, format) {
  const { difference } = outcome;
  if (difference > 0)
    return { label: `${format.count(difference)} over`, tone: 'neutral' };
  if (difference < 0)
    return { label: `${format.count(-difference)} short`, tone: 'bad' };
  return differs(outcome)
    ? { label: 'Serials differ', tone: 'waiting' }
    : { label: 'Matches', tone: 'good' };
}
