import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import { add, isPositive, negate, subtract } from '@nameplate/common/money';
import { AmountRow } from '../../../components/AmountRow';
import { Card } from '../../../components/Card';
import { useFormat } from '../../../utils/useFormat';
import { SumRow } from '../lines/SumRow';
import { isRefunded } from '../standing';

/** What later receipts, payments and returns have taken off a sale or purchase. */
const settledSince = ({
  total,
  subsidyAmount,
  creditUsed,
  refund,
  paid,
  due,
}) => subtract(add(total, refund), subsidyAmount, creditUsed, paid, due);

function Settlement({ document }) {
  const { type, status, due } = document;
  const { paidLabel, staysOpen } = DOCUMENT_TYPES[type];
  const isBill =
    status === 'posted' && (type === 'sale' || type === 'purchase');
  return (
    <>
      <SumRow label="Subsidy" amount={document.subsidyAmount} />
      <SumRow
        label={
          isRefunded(document)
            ? 'Set against what was owed'
            : 'Deposit or credit used'
        }
        amount={subtract(document.creditUsed, document.refund)}
      />
      <SumRow
        label={`${paidLabel} · ${document.accountName}`}
        amount={document.paid}
      />
      <SumRow label="Leftover credit refunded" amount={document.refund} />
      {isBill && (
        <SumRow label="Settled since" amount={settledSince(document)} />
      )}
      <SumRow isTotal tone="waiting" label="Still due" amount={due} />
      {staysOpen && document.isOpen ? (
        <SumRow label="Deposit not yet used" amount={document.deposit} />
      ) : (
        <SumRow label="Credit not yet used" amount={negate(due)} />
      )}
    </>
  );
}

export function SumsCard({ document }) {
  const format = useFormat();
  const { total, discount } = document;
  return (
    <Card>
      {isPositive(discount) && (
        <SumRow label="Subtotal" amount={add(total, discount)} />
      )}
      <SumRow isDeducted label="Discount" amount={discount} />
      <AmountRow isTotal label="Total" value={format.money(total)} />
      {DOCUMENT_TYPES[document.type].paidLabel && (
        <Settlement document={document} />
      )}
    </Card>
  );
}
