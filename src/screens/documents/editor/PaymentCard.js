import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import { ZERO, isNegative, isPositive, max } from '@nameplate/common/money';
import { AmountRow } from '../../../components/AmountRow';
import { Card } from '../../../components/Card';
import { SelectBox } from '../../../components/forms/SelectBox';
import { Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { useAccountsOf } from '../../../store/accounts';
import { useDraftField, useEdit, useFieldError } from '../../../store/editor';
import { withFields } from '../../../store/editor/draft';
import { optionsOf } from '../../../utils/options';
import { useFormat } from '../../../utils/useFormat';
import { SumRow } from '../lines/SumRow';
import { dueLabelOf, offsetLabelOf } from '../standing';
import { AmountBox } from './AmountBox';

/** What lowers the amount to pay, and what is left over of a credit. */
function Credits({ draft, figures }) {
  const edit = useEdit();
  const format = useFormat();
  const useCredit = useDraftField('useCredit');
  const refundError = useFieldError('refund');
  return (
    <>
      <SumRow isDeducted label="Subsidy" amount={draft.subsidyAmount} />
      {(isPositive(figures.otherCredit) || draft.useCredit) && (
        <SwitchRow
          label="Use their credit"
          hint={`${format.money(figures.otherCredit)} at this store`}
          {...useCredit}
        />
      )}
      <SumRow isDeducted label={offsetLabelOf(draft)} amount={figures.offset} />
      {draft.type === 'sale' && isPositive(figures.spareCredit) && (
        <SwitchRow
          label="Refund the rest"
          hint={`${format.money(figures.spareCredit)} is left over`}
          error={refundError}
          value={Boolean(draft.refundsCredit)}
          onChange={refundsCredit => edit(withFields, { refundsCredit })}
        />
      )}
    </>
  );
}

function Account({ storeId }) {
  const account = useDraftField('accountId');
  const accounts = useAccountsOf(storeId);
  return (
    <SelectBox
      fill
      label="Account"
      options={optionsOf(accounts)}
      {...account}
      value={account.value ?? accounts[0]?.id}
    />
  );
}

export function PaymentCard({ draft, figures }) {
  const edit = useEdit();
  const format = useFormat();
  const refusal = useFieldError('paid');
  const { paidLabel, staysOpen } = DOCUMENT_TYPES[draft.type];
  const tooMuch =
    isNegative(figures.due) && `At most ${format.money(figures.payable)}`;
  return (
    <Card>
      <Credits draft={draft} figures={figures} />
      {!draft.isExchange && (
        <>
          <SwitchRow
            label={`${staysOpen ? 'Paid' : paidLabel} in full`}
            value={figures.isPaidInFull}
            onChange={isPaidInFull =>
              edit(withFields, { isPaidInFull, paid: ZERO })
            }
          />
          <Row align="flex-start">
            <AmountBox
              fill
              label={`${paidLabel} now`}
              error={refusal ?? tooMuch}
              value={figures.paid}
              onChange={paid => edit(withFields, { paid, isPaidInFull: false })}
            />
            <Account storeId={draft.storeId} />
          </Row>
        </>
      )}
      <AmountRow
        label={dueLabelOf(draft)}
        value={format.money(max(figures.due, ZERO))}
      />
      <ProgressBar fraction={1 - figures.due / figures.total} />
    </Card>
  );
}
