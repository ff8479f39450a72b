import { calendar } from '@nameplate/common/dates';

const SEASONS = ['winter', 'spring', 'summer', 'autumn'];

const NORTH =
  /^Europe\/|\/(Shanghai|Urumqi|Hong_Kong|Macau|Taipei|Tokyo|Seoul|New_York|Detroit|Chicago|Denver|Phoenix|Los_Angeles|Anchorage|Toronto|Halifax|Winnipeg|Edmonton|Vancouver)$/;
const SOUTH =
  /^Australia\/(?!Darwin)|\/(Auckland|Johannesburg|Sao_Paulo|Santiago|Buenos_Aires|Montevideo)$/;

/** The season on a date, in the time zones that are known to have four. */
export function seasonOf(date, timeZone) {
  const northern = Math.floor((calendar(date).month() + 1) / 3);
  if (NORTH.test(timeZone)) return SEASONS[northern % 4];
  return SOUTH.test(timeZone) ? SEASONS[(northern + 2) % 4] : undefined;
}
