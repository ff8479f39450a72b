import { isPositive, subtract } from '@nameplate/common/money';
import { isManager } from '@nameplate/common/roles';
import { useNavigation } from '@react-navigation/native';
import { AmountRow } from '../../components/AmountRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useSession } from '../../store/session';
import { useFormat } from '../../utils/useFormat';

const PARTS_TITLES = {
  draft: 'Parts, in draft',
  posted: 'Parts',
  voided: 'Parts, voided',
};

export function ChargesCard({ job }) {
  const { push } = useNavigation();
  const user = useSession(session => session.user);
  const { money } = useFormat();
  const { id, storeId, customerId, fee, due, partsSales } = job;
  const party = { id: customerId, name: job.customerName };
  const actions = [
    !job.rating && {
      label: 'Sell parts',
      onPress: () =>
        push('DocumentEditor', {
          start: { type: 'sale', storeId, party, jobId: id },
        }),
    },
    isPositive(due) &&
      isManager(user) && {
        label: 'Take payment',
        onPress: () =>
          push('PaymentForm', { partyId: customerId, storeId, documentId: id }),
      },
  ].filter(Boolean);

  return (
    <Card title="Charges">
      {job.isOpen ? (
        <AmountRow label="Fee, due on completion" value={money(fee)} />
      ) : (
        <>
          <AmountRow label="Fee" value={money(fee)} />
          <AmountRow label="Paid" value={money(subtract(fee, due))} />
          <AmountRow label="Still due" value={money(due)} isTotal />
        </>
      )}
      {partsSales.length > 0 && <Divider />}
      {partsSales.map(sale => (
        <ListRow
          key={sale.id}
          title={PARTS_TITLES[sale.status]}
          note={sale.number}
          value={money(sale.total)}
          onPress={() => push('Document', { id: sale.id })}
        />
      ))}
      {actions.length > 0 && (
        <Row>
          {actions.map(action => (
            <Button key={action.label} kind="soft" fill {...action} />
          ))}
        </Row>
      )}
    </Card>
  );
}
