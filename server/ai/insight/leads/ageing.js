// Leads from the age and health of what a customer owns.
import { addMonths } from '@nameplate/common/dates';
import { DAYS_A_YEAR } from '@nameplate/common/insight';
import { LRUCache } from 'lru-cache';
import { dateOf, dayOf } from '../days.js';
import { isAppliance } from '../histories.js';
import { accessoryFor, anotherLike, popularAndMissing } from './wants.js';

const REPLACE_AT_SHARE_OF_LIFE = 0.9;
const UPGRADE_AT_SHARE_OF_LIFE = 0.6;
const WARRANTY_NOTICE_DAYS = 30;

/** Only the newest of each kind counts: it is taken to have replaced the others. */
export function findAged({ owned, today }, add) {
  for (const ofKind of owned.values()) {
    const line = ofKind.at(-1);
    const age = today - line.deliveryDay;
    const worn = line.product.years
      ? age / DAYS_A_YEAR / line.product.years
      : 0;
    if (worn < UPGRADE_AT_SHARE_OF_LIFE) continue;
    const isDue = worn >= REPLACE_AT_SHARE_OF_LIFE;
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
    const newest = owned.get(line.product.kind).at(-1);
    const wasReplaced =
      newest.saleId !== saleId && today - newest.deliveryDay < 2 * DAYS_A_YEAR;
    if (!wasReplaced)
      add({ kind: 'repairs', serial, jobs, line, wants: [anotherLike(line)] });
  }
}

// Calendar arithmetic is slow, and a refit asks the same few thousand sums of it.
const warrantyEnds = new LRUCache({
  max: 20_000,
  memoMethod: (_key, _stale, { context: { deliveryDay, product } }) =>
    dayOf(addMonths(dateOf(deliveryDay), product.warrantyMonths)),
});

const warrantyEndOf = line =>
  warrantyEnds.memo(`${line.deliveryDay}+${line.product.warrantyMonths}`, {
    context: line,
  });

export function findEndingWarranty(customer, add) {
  const isNear = day =>
    day >= customer.today && day <= customer.today + WARRANTY_NOTICE_DAYS;
  const line = customer.lines.find(
    sold =>
      isAppliance(sold) &&
      sold.product.warrantyMonths > 0 &&
      isNear(warrantyEndOf(sold)),
  );
  if (!line) return;
  const endsOn = dateOf(warrantyEndOf(line));
  const wants = [accessoryFor(line), ...popularAndMissing(customer)];
  add({ kind: 'warranty', endsOn, line, wants, standsAlone: true });
}
