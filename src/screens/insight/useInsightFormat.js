import { describeDays, describeSegment } from '@nameplate/common/insight';
import { useSession } from '../../store/session';
import { useFormat } from '../../utils/useFormat';

const orDash = write => value => (value === null ? '–' : write(value));

// Two digits are all that an estimate can claim.
const roughly = write => value =>
  `about ${write(Number(Number(value).toPrecision(2)))}`;

/** useFormat, with a dash for a figure that does not exist yet, and this area's own wordings. */
export function useInsightFormat() {
  const format = useFormat();
  const { company, stores } = useSession();
  return {
    ...format,
    wholeMoney: orDash(amount => format.shortMoney(Math.round(amount))),
    percent: orDash(format.percent),
    days: orDash(describeDays),
    customers: count =>
      `${format.count(count)} ${count === 1 ? 'customer' : 'customers'}`,
    segment: rules =>
      describeSegment(rules, {
        currency: company.currency,
        storeName: stores.find(store => store.id === rules.storeId)?.name,
      }),
    roughMoney: roughly(format.shortMoney),
    roughCount: count =>
      count < 0.1 ? 'under 0.1' : roughly(format.count)(count.toFixed(1)),
  };
}
