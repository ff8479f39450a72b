// The bookkeeper's month: running costs, bills paid and debts collected.
import { calendar, formatDate } from '@nameplate/common/dates';
import { totalOf } from '@nameplate/common/lists';
import { isPositive, portion } from '@nameplate/common/money';

const RECENT_DAYS = 100;
// Before that, everything owed was cleared on just these days, to keep the load short.
const CLEARING_DAYS_AGO = [730, 365, 150];

// For the whole company at today's size. A store bears its share.
const MONTHLY = [
  { onDay: 1, category: 'Rent', total: 8000, isAlways: true },
  { onDay: 15, category: 'Wages', total: 14_000, isAlways: true },
  { onDay: 9, category: 'Utilities', total: 1300 },
  { onDay: 24, category: 'Delivery', total: 1700 },
  { onDay: 27, category: 'Supplier rebate', total: 2400, kind: 'income' },
];
const BILL_DAY = 20;

async function openAccounts({ stores }) {
  for (const { manager, cashId, bankId } of stores) {
    await manager.post(`/accounts/${cashId}/opening-balance`, { amount: 3000 });
    await manager.post(`/accounts/${bankId}/opening-balance`, {
      amount: 280_000,
    });
  }
}

async function enterMonthly(day, { category, total, kind = 'expense' }) {
  const size = 0.65 ** Math.floor(day.daysAgo / 365 + 0.5);
  const perShare = (total * size) / totalOf(day.stores, 'share');
  for (const { manager, bankId, share } of day.stores) {
    await manager.post('/cash-entries', {
      kind,
      category,
      accountId: bankId,
      amount: Math.round((perShare * share) / 10) * 10,
      note: formatDate(day.date, 'MMMM YYYY'),
    });
  }
}

async function settleDebts({ stores }, percentPaid) {
  for (const { id: storeId, manager, bankId: accountId } of stores) {
    for (const type of ['customer', 'supplier']) {
      for (const { id: partyId, owed } of await manager.list('/debts', {
        type,
      })) {
        const amount = portion(owed, percentPaid(), 100);
        if (isPositive(amount))
          await manager.post('/payments', {
            partyId,
            storeId,
            parts: [{ accountId, amount }],
          });
      }
    }
  }
}

async function bankTheTakings({ stores }) {
  for (const { manager, cashId, bankId } of stores) {
    const { balance } = await manager.get(`/accounts/${cashId}`);
    const amount = (Math.floor(balance / 1000) - 3) * 1000;
    if (amount > 0)
      await manager.post('/accounts/transfers', {
        fromAccountId: cashId,
        toAccountId: bankId,
        amount,
        note: 'Takings banked',
      });
  }
}

async function enterByMistake({ stores: [{ manager, cashId }] }) {
  const entry = {
    kind: 'expense',
    category: 'Advertising',
    accountId: cashId,
    note: 'Leaflets',
  };
  const { id } = await manager.post('/cash-entries', {
    ...entry,
    amount: 3600,
  });
  await manager.post(`/vouchers/${id}/reverse`, {
    reason: 'One zero too many',
  });
  await manager.post('/cash-entries', { ...entry, amount: 360 });
}

export async function eachDay(day) {
  const dayOfMonth = calendar(day.date).date();
  const isRecent = day.daysAgo < RECENT_DAYS;
  if (day.isFirst) await openAccounts(day);

  for (const entry of MONTHLY) {
    if (entry.onDay === dayOfMonth && (entry.isAlways || isRecent))
      await enterMonthly(day, entry);
  }
  if (CLEARING_DAYS_AGO.includes(day.daysAgo)) {
    await bankTheTakings(day);
    await settleDebts(day, () => 100);
  } else if (isRecent && dayOfMonth === BILL_DAY) {
    await bankTheTakings(day);
    await settleDebts(day, () => day.random.pick([0, 0, 50, 100, 100]));
  }
  if (day.daysAgo === 3 && !day.isTopUp) await enterByMistake(day);
}
