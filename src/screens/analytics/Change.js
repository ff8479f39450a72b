import {
  MEASURES,
  formatChange,
  percentChange,
} from '@nameplate/common/analytics';
import { Pill } from '../../components/Pill';

export function toneOfChange(pair, measure = 'sales') {
  const percent = percentChange(pair);
  if (!percent) return 'quiet';
  const isWelcome = MEASURES[measure].isUnwanted ? percent < 0 : percent > 0;
  return isWelcome ? 'good' : 'bad';
}

/** How a `{ now, before }` has moved, where that can be said. */
export function Change({ pair, measure }) {
  if (percentChange(pair) === null) return null;
  return (
    <Pill
      label={formatChange(pair, measure)}
      tone={toneOfChange(pair, measure)}
    />
  );
}
