import { CURRENCIES } from '@nameplate/common/currencies';
import { isTimeZone } from '@nameplate/common/dates';
import { rawTimeZones } from '@vvo/tzdb';

const phoneZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

const zoneNamed = timeZone =>
  rawTimeZones.find(({ name }) => name === timeZone) ??
  rawTimeZones.find(({ group }) => group.includes(timeZone));

const knownNames = new Map();

/** An older phone may know Europe/Kyiv only as Europe/Kiev. One that lacks the zone altogether uses its own. */
export function zoneKnownAs(timeZone) {
  if (!knownNames.has(timeZone)) {
    const names = [timeZone, ...(zoneNamed(timeZone)?.group ?? [])];
    knownNames.set(timeZone, names.find(isTimeZone) ?? phoneZone());
  }
  return knownNames.get(timeZone);
}

/** A first guess at a new company's time zone and currency, from the phone's own zone. */
export function phoneRegion() {
  const timeZone = phoneZone();
  const zone = zoneNamed(timeZone);
  // A national currency's code starts with its country's.
  const national = Object.keys(CURRENCIES).find(code =>
    code.startsWith(zone?.countryCode),
  );
  return {
    timeZone: zone?.name ?? timeZone,
    currency: national ?? (zone?.continentCode === 'EU' ? 'EUR' : 'USD'),
  };
}
