import { formatMoney, groupThousands } from '@nameplate/common/currencies';
import { formatDate, localDate, localTime } from '@nameplate/common/dates';
import { formatPercent } from '@nameplate/common/prose';
import { useMemo } from 'react';
import { serverNow } from '../store/clock';
import { useSession } from '../store/session';
import { zoneKnownAs } from './region';

/** Money in the company's currency, and dates in its time zone. */
export function useFormat() {
  const currency = useSession(({ company }) => company.currency);
  const timeZone = useSession(({ company }) => zoneKnownAs(company.timeZone));
  return useMemo(() => {
    const date = (dateOrInstant, pattern) =>
      formatDate(
        dateOrInstant.endsWith('Z')
          ? localTime(dateOrInstant, timeZone)
          : dateOrInstant,
        pattern,
      );
    return {
      money: amount => formatMoney(amount, currency),
      shortMoney: amount => formatMoney(amount, currency, { short: true }),
      count: groupThousands,
      percent: formatPercent,
      timeZone,
      date,
      dateTime: instant => date(instant, 'D MMM YYYY, HH:mm'),
      today: () => localDate(serverNow(), timeZone),
    };
  }, [currency, timeZone]);
}
