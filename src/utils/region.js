import { CURRENCIES } from '@nameplate/common/currencies';
import { rawTimeZones } from '@vvo/tzdb';

/** A first guess at a new company's time zone and currency, from the phone's own zone. */
export function phoneRegion() {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const zone =
    rawTimeZones.find(({ name }) => name === timeZone) ??
    rawTimeZones.find(({ group }) => group.includes(timeZone));
  // A national currency's code starts with its country's.
  const national = Object.keys(CURRENCIES).find(code =>
    code.startsWith(zone?.countryCode),
  );
  return {
    timeZone: zone?.name ?? timeZone,
    currency: national ?? (zone?.continentCode === 'EU' ? 'EUR' : 'USD'),
  };
}
