// Leads from the age and health of what a customer owns.
import { addMonths } from '@nameplate/common/dates';
import { DAYS_A_YEAR } from '@nameplate/common/insight';
import { dateOf, dayOf } from '../days.js';
import { isAppliance } from '../histories.js';
import { accessoryFor, anotherLike, popularAndMissing } from './wants.js';

const REPLACE_AT_SHARE_OF_LIFE = 0.9;
const UPGRADE_AT_SHARE_OF_LIFE = 0.6;
const WARRANTY_NOTICE_DAYS = 30;
const SLACK_DAYS = 5;

/** Only the newest of each kind counts: it is taken to have replaced the others. */
export const ageLeads = ({ owned, today }) =>
  [...owned.values()].flatMap(ofKind => {
    const line = ofKind.at(-1);
    const age = today - line.deliveryDay;
    const worn = line.product.years && age / DAYS_A_YEAR / line.product.years;
    if (!worn || worn < UPGRADE_AT_SHARE_OF_LIFE) return [];
    const isDue = worn >= REPLACE_AT_SHARE_OF_LIFE;
    return {
      kind: isDue ? 'replacement' : 'upgrade',
      age,
      line,
      wants: [{ ...anotherLike(line), needsSubsidy: !isDue }],
    };
  });

export const repairLeads = ({ lines, repairs, owned, today }) =>
  repairs.flatMap(({ saleId, productId, serial, jobs }) => {
    const line = lines.find(
      sold => sold.saleId === saleId && sold.productId === productId,
    );
    if (!line || !isAppliance(line)) return [];
    const newest = owned.get(line.product.kind).at(-1);
    const wasReplaced =
      newest.saleId !== saleId && today - newest.deliveryDay < 2 * DAYS_A_YEAR;
    if (wasReplaced) return [];
    const wants = [anotherLike(line)];
    return { kind: 'repairs', serial, jobs, line, wants };
  });

function warrantyEndingSoon({ deliveryDay, product }, today) {
  const months = product.warrantyMonths;
  // Calendar arithmetic is slow, so a rough sum rules out most lines first.
  const roughlyLeft = deliveryDay + (months * DAYS_A_YEAR) / 12 - today;
  const isNear =
    roughlyLeft > -SLACK_DAYS &&
    roughlyLeft < WARRANTY_NOTICE_DAYS + SLACK_DAYS;
  if (months === 0 || !isNear) return null;
  const endsOn = addMonths(dateOf(deliveryDay), months);
  const daysLeft = dayOf(endsOn) - today;
  return daysLeft >= 0 && daysLeft <= WARRANTY_NOTICE_DAYS ? endsOn : null;
}

export function warrantyLeads(customer) {
  for (const line of customer.lines.filter(isAppliance)) {
    const endsOn = warrantyEndingSoon(line, customer.today);
    if (!endsOn) continue;
    const wants = [accessoryFor(line), ...popularAndMissing(customer)];
    return [{ kind: 'warranty', endsOn, line, wants, standsAlone: true }];
  }
  return [];
}
