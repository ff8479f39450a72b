import { formatMoney, groupThousands } from '@nameplate/common/currencies';
import { formatDate, localDate, localTime } from '@nameplate/common/dates';
import { useMemo } from 'react';
import { useSession } from '../store/session';

/** Money in the company's currency, and dates in its time zone. */
export function useFormat() {
  const { currency, timeZone } = useSession(session => session.company);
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
      percent: fraction => `${Math.round(fraction * 100)}%`,
      date,
      dateTime: instant => date(instant, 'D MMM YYYY, HH:mm'),
      today: () => localDate(Date.now(), timeZone),
    };
  }, [currency, timeZone]);
}
