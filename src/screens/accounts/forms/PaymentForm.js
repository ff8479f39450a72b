import { isPositive, sumOf } from '@nameplate/common/money';
import { isMoneyIn } from '@nameplate/common/payments';
import { capitalise } from '@nameplate/common/text';
import { useNavigation } from '@react-navigation/native';
import { api } from '../../../api/client';
import { AmountRow } from '../../../components/AmountRow';
import { Card } from '../../../components/Card';
import { ChoiceChips } from '../../../components/Chips';
import { Fact, Facts } from '../../../components/Facts';
import { FormScreen } from '../../../components/forms/FormScreen';
import { SwitchField } from '../../../components/forms/fields';
import { useAccountsOf } from '../../../store/accounts';
import { optionsFrom } from '../../../utils/options';
import { useFormat } from '../../../utils/useFormat';
import { OpenItemChoice } from './OpenItemChoice';
import { PaymentParts } from './PaymentParts';
import { DateAndNote } from './fields';
import { usePaymentForm } from './usePaymentForm';

const KIND_LABELS = {
  payment: 'Payment',
  refund: 'Refund',
  offset: 'Use credit',
};
const DONE = {
  payment: 'Payment recorded',
  refund: 'Refund recorded',
  offset: 'Credit used',
};

function Position({ party, open, children }) {
  const { navigate } = useNavigation();
  const format = useFormat();
  const total = items => format.money(sumOf(items, 'amount'));
  return (
    <Card>
      <Facts>
        <Fact
          wide
          label={capitalise(party.type)}
          value={party.name}
          onPress={() => navigate('Party', { id: party.id })}
        />
        <Fact label="Unpaid" value={total(open.debts)} />
        <Fact label="Unused credit" value={total(open.credits)} />
      </Facts>
      {children}
    </Card>
  );
}

/** Settles a party's `open` items at one store. Children go under the party's name. */
export function PaymentForm({ children, ...subject }) {
  const { party, storeId, open } = subject;
  const format = useFormat();
  const accounts = useAccountsOf(storeId);
  const { form, values, choose, items, plan } = usePaymentForm(
    subject,
    accounts,
  );
  const { kind, againstIds } = values;
  const kinds = optionsFrom(KIND_LABELS).filter(
    option => option.value !== 'offset' || open.debts.length > 0,
  );

  return (
    <FormScreen
      title={KIND_LABELS[kind]}
      form={form}
      save={payment => api.post('/payments', payment)}
      done={DONE[kind]}
    >
      <Position party={party} open={open}>
        {children}
      </Position>
      <Card>
        {open.credits.length > 0 && (
          <ChoiceChips
            wrap
            options={kinds}
            value={kind}
            onChange={chosen => choose(chosen, [])}
          />
        )}
        {kind === 'offset' ? (
          <AmountRow
            isTotal
            label="Credit to use"
            value={format.money(plan.amount)}
          />
        ) : (
          <PaymentParts
            form={form}
            accounts={accounts}
            accountLabel={isMoneyIn(party, kind) ? 'Paid into' : 'Paid from'}
          />
        )}
        {kind === 'payment' && isPositive(plan.left) && (
          <SwitchField
            form={form}
            name="isAdvance"
            label={`Keep ${format.money(plan.left)} as credit`}
            hint="It is more than is due. Credit can be used or refunded later."
          />
        )}
      </Card>
      <OpenItemChoice
        items={items}
        chosenIds={againstIds}
        shares={plan.shares}
        onChange={ids => choose(kind, ids)}
      />
      <DateAndNote form={form} />
    </FormScreen>
  );
}
