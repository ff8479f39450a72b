import { HEADQUARTERS, MANAGERS, STAFF } from './roles.js';

/**
 * Where a claim stands. That is its status, unless it has ended unpaid: by its
 * outcome, or because all the goods that it covers have come back.
 */
export const STAGE_LABELS = {
  draft: 'Draft',
  submitted: 'Submitted',
  approved: 'Approved',
  rejected: 'Rejected',
  settled: 'Settled',
  billed: 'Billed to customer',
  written_off: 'Written off',
  withdrawn: 'Withdrawn',
  returned: 'Goods returned',
};

/** In these the amount is on the scheme's account, and the application can be edited. */
export const OPEN_STAGES = ['draft', 'submitted', 'approved', 'rejected'];

export const isOpenClaim = claim => OPEN_STAGES.includes(claim.stage);

export const eligibleLines = sale =>
  sale.lines.filter(line => line.product.subsidyEligible && line.leftQty > 0);

/** Why a posted sale cannot take a claim, or null if it can. */
export function obstacleToClaim(sale) {
  if (sale.claim) return 'This sale already has a subsidy claim.';
  if (!sale.partyId) return 'A subsidy needs a named customer.';
  if (eligibleLines(sale).length === 0)
    return 'Nothing on this sale is eligible for a subsidy.';
  return null;
}

/** Each step leads `from` some stages `to` another. */
export const CLAIM_STEPS = {
  submit: { from: ['draft', 'rejected'], to: 'submitted', roles: STAFF },
  approve: { from: ['submitted'], to: 'approved', roles: STAFF },
  settle: { from: ['approved'], to: 'settled', roles: HEADQUARTERS },
  reject: { from: ['submitted', 'approved'], to: 'rejected', roles: STAFF },
  bill: { from: ['rejected'], to: 'billed', roles: MANAGERS },
  'write-off': { from: ['rejected'], to: 'written_off', roles: MANAGERS },
  withdraw: { from: OPEN_STAGES, to: 'withdrawn', roles: MANAGERS },
};

/** Whoever may take a step may also undo it. */
export const hasRoleFor = (user, action) =>
  CLAIM_STEPS[action].roles.includes(user.role);

export const canTakeStep = (user, action, { stage }) =>
  hasRoleFor(user, action) && CLAIM_STEPS[action].from.includes(stage);

/** The only step that can be undone. */
export const lastStandingStep = claim =>
  claim.steps.filter(step => !step.undoneAt).at(-1);
