import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkBooks } from '../../../server/books/checks.js';
import { sql } from '../../../server/db/sql.js';
import { pay } from '../../support/money.js';
import { startTestServer } from '../../support/server.js';
import { sellFridge } from '../subsidy/fridgeSale.js';

const server = await startTestServer();

const DAMAGE = {
  'Open items equal their entries': sql`update open_items set amount = amount + 0.01`,
  'Vouchers moved their amount, or nothing once reversed': sql`update vouchers set reversed_at = created_at`,
  'The scheme owes exactly the open claims': sql`update subsidy_orders set status = 'settled'`,
};

for (const [name, damage] of Object.entries(DAMAGE)) {
  test(`the check "${name}" notices a change made behind the journals`, async () => {
    const { shop, chen } = await sellFridge(server, { subsidyAmount: '600' });
    await pay(shop, chen, '100');
    await server.db.run(sql`${damage} where company_id = ${shop.company.id}`);

    const results = await checkBooks(server.db, shop.company.id);
    const failed = results.filter(result => result.faults.length > 0);
    assert.deepEqual(
      failed.map(result => result.name),
      [name],
    );
  });
}
