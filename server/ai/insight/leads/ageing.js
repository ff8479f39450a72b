// Leads from the age and health of what a customer owns.
import { DAYS_A_YEAR, WORN_OUT } from '@nameplate/common/insight';
import { dateOf } from '../days.js';
import { isAppliance } from '../histories.js';
import { warrantyDaysLeft, wearOf } from '../ownership.js';
import { accessoryFor, anotherLike, followOnsFor } from './wants.js';

const UPGRADE_AT_SHARE_OF_LIFE = 0.6;
const WARRANTY_NOTICE_DAYS = 30;

/** Only the newest of each kind counts: it is taken to have replaced the others. */
export function findAged({ owned, today }, add) {
  for (const ofKind of owned.values()) {
    const line = ofKind.at(-1);
    const age = today - line.deliveryDay;
    const worn = wearOf(line, today);
    if (worn < UPGRADE_AT_SHARE_OF_LIFE) continue;
    const isDue = worn >= WORN_OUT;
    const wants = [{ ...anotherLike(line), needsSubsidy: !isDue }];
    add({ kind: isDue ? 'replacement' : 'upgrade', age, line, wants });
  }
}

export function findOftenRepaired({ lines, repairs, owned, today }, add) {
  for (const { saleId, productId, serial, jobs } of repairs) {
    const line = lines.find(
      sold => sold.saleId === saleId && sold.productId === productId,
    );
    if (!line || !isAppliance(line)) continue;
    // Under warranty, it is for the maker to replace.
    if (warrantyDaysLeft(line, today) !== null) continue;
    const newest = owned.get(line.product.kind).at(-1);
    const wasReplaced =
      newest.saleId !== saleId && today - newest.deliveryDay < 2 * DAYS_A_YEAR;
    if (!wasReplaced)
      add({ kind: 'repairs', serial, jobs, line, wants: [anotherLike(line)] });
  }
}

export function findEndingWarranty(customer, add) {
  const { lines, today } = customer;
  const daysLeft = line => warrantyDaysLeft(line, today) ?? Infinity;
  const line = lines.find(
    sold => isAppliance(sold) && daysLeft(sold) <= WARRANTY_NOTICE_DAYS,
  );
  if (!line) return;
  const endsOn = dateOf(today + daysLeft(line));
  const wants = [accessoryFor(customer, line), ...followOnsFor(customer, line)];
  add({ kind: 'warranty', endsOn, line, wants, standsAlone: true });
}
