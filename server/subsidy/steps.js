import { isZero, negate } from '@nameplate/common/money';
import {
  CLAIM_STEPS,
  lastStandingStep,
  hasRoleFor,
} from '@nameplate/common/subsidy';
import { accountOfStore } from '../accounts/accounts.js';
import { book } from '../accounts/booking.js';
import { sql, valuesOf } from '../db/sql.js';
import { conflict, forbidden } from '../http/refusals.js';
import { lockClaim, updateClaim, wrongStage } from './applications.js';
import { WRITE_OFF_CATEGORY } from './returns.js';

const OUTCOMES = ['billed', 'written_off', 'withdrawn'];

const onCustomer =
  kind =>
  ({ customerId, storeId, documentId }, amount) => ({
    party: [
      { partyId: customerId, storeId, againstId: documentId, kind, amount },
    ],
  });

/** Where each step that takes a claim off the scheme's account puts its amount. */
const BEARERS = {
  settle: ({ accountId }, amount) => ({
    ledger: [{ accountId, kind: 'receipt', amount }],
  }),
  'write-off': ({ storeId }, amount) => ({
    profit: [
      {
        storeId,
        kind: 'expense',
        category: WRITE_OFF_CATEGORY,
        amount: negate(amount),
      },
    ],
  }),
  bill: onCustomer('subsidy_billed'),
  withdraw: onCustomer('subsidy_withdrawn'),
};

/** Undoing moves what the claim is worth now: returns have taken back their own shares. */
async function moveAmount(context, claim, action, { isReversal }) {
  if (!BEARERS[action]) return;
  const amount = isReversal ? negate(claim.subsidyAmount) : claim.subsidyAmount;
  const kind = action === 'settle' ? 'settlement' : CLAIM_STEPS[action].to;
  const books = {
    ...BEARERS[action](claim, amount),
    subsidy: [{ claimId: claim.id, kind, amount: negate(amount) }],
  };
  await book(context, claim, books, { isReversal });
}

async function changeTo(stage, context, { storeId }, { accountId }) {
  if (OUTCOMES.includes(stage)) return { outcome: stage };
  if (stage !== 'settled') return { status: stage };
  const account = await accountOfStore(context, storeId, accountId);
  return { status: stage, settledAt: context.now, accountId: account.id };
}

export async function takeStep(context, id, action, form) {
  const { db, company, user, now } = context;
  const claim = await lockClaim(context, id);
  const { from, to } = CLAIM_STEPS[action];
  if (!from.includes(claim.stage)) throw wrongStage(claim);

  const change = await changeTo(to, context, claim, form);
  const step = {
    companyId: company.id,
    claimId: id,
    action,
    statusBefore: claim.status,
    note: form.note,
    createdBy: user.id,
    createdAt: now,
  };
  await db.run(sql`insert into subsidy_steps ${valuesOf(step)}`);
  await moveAmount(context, { ...claim, ...change }, action, {
    isReversal: false,
  });
  return updateClaim(context, claim, change);
}

/** A return since the claim's amount went back to the customer, which therefore credited them in full. */
const findReturnThatIgnored = (db, { id, documentId, customerId }) =>
  db.row(sql`
    select d.number from party_entries e join documents d on d.id = e.cause_id
    where e.party_id = ${customerId} and d.status = 'posted'
      and d.id in (select document_id from line_uses where source_document_id = ${documentId})
      and e.id > all (select id from party_entries where cause_id = ${id})`);

async function checkSaleAllowsUndo({ db }, claim) {
  const blocked = message => conflict('undo_blocked', message);
  if (claim.isSaleVoided)
    throw blocked(`${claim.documentNumber} has been voided.`);
  if (isZero(claim.subsidyAmount))
    throw blocked('All its goods have been returned. Void the return first.');
  if (claim.stage !== 'billed' && claim.stage !== 'withdrawn') return;
  const later = await findReturnThatIgnored(db, claim);
  if (later)
    throw blocked(`${later.number} came after that step. Void it first.`);
}

export async function undoStep(context, id, stepId) {
  const { db, user, now } = context;
  const claim = await lockClaim(context, id);
  const step = lastStandingStep(claim);
  if (step?.id !== stepId)
    throw conflict('not_latest_step', 'Only the latest step can be undone.');
  if (!hasRoleFor(user, step.action)) throw forbidden();
  await checkSaleAllowsUndo(context, claim);

  await db.run(
    sql`update subsidy_steps set undone_at = ${now}, undone_by = ${user.id} where id = ${stepId}`,
  );
  await moveAmount(context, claim, step.action, { isReversal: true });
  return updateClaim(context, claim, {
    status: step.statusBefore,
    outcome: null,
    settledAt: null,
    accountId: null,
  });
}
