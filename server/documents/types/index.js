import { Effects } from '../posting/Effects.js';
import { assembly, disassembly } from './bundles.js';
import { loanOut, loanReturn } from './loans.js';
import { pendingOutbound, salesPreorder } from './orders.js';
import { purchase, purchaseReturn } from './purchases.js';
import { sale } from './sale.js';
import { saleReturn } from './saleReturn.js';
import { stocktake } from './stocktake.js';
import { transfer } from './transfer.js';

const RULES = {
  purchase,
  purchase_return: purchaseReturn,
  sales_preorder: salesPreorder,
  pending_outbound: pendingOutbound,
  sale,
  sale_return: saleReturn,
  loan_out: loanOut,
  loan_return: loanReturn,
  transfer,
  stocktake,
  assembly,
  disassembly,
};

/** What posting the document would do to that state, or a refusal. It changes neither. */
export function effectsOf(document, state) {
  const effects = new Effects(document, state);
  RULES[document.type]({ document, state, effects });
  effects.uses = document.lines.flatMap(line => line.draws);
  return effects;
}
