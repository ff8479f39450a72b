import { countOf } from '@nameplate/common/text';
import { useNavigation } from '@react-navigation/native';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { api } from '../../api/client';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Row } from '../../components/Layout';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { useSession } from '../../store/session';
import { useToggle } from '../../utils/useToggle';

const DECISIONS = {
  restock: {
    label: 'Restock',
    icon: PackageCheck,
    tone: 'good',
    message: 'The goods go back on sale.',
    done: 'Back on sale',
  },
  scrap: {
    label: 'Scrap',
    icon: Trash,
    tone: 'bad',
    message:
      "The cost is written off against the store's profit. This cannot be undone.",
    done: 'Written off',
  },
};

function Decision({ action, line }) {
  const { label, ...wording } = DECISIONS[action];
  const dialog = useToggle();
  return (
    <>
      <Button
        fill
        kind={action === 'scrap' ? 'danger' : 'soft'}
        label={label}
        onPress={dialog.open}
      />
      <ConfirmDialog
        {...wording}
        toggle={dialog}
        title={`${label} ${line.serials[0] ?? countOf(line.qty, 'unit')}?`}
        confirmLabel={label}
        write={() => api.post('/stock/faulty', { action, ...line })}
      />
    </>
  );
}

/** A manager's choices for faulty `goods`: one serial unit, or what a stock level holds. */
export function FaultyGoods({
  goods: { productId, warehouseId, serial, held = 1 },
}) {
  const { navigate } = useNavigation();
  const warehouse = useSession(session =>
    session.warehouses.find(({ id }) => id === warehouseId),
  );
  const [wanted, setWanted] = useState(held);
  if (!warehouse) return null;

  const qty = Math.min(wanted, held);
  const line = { productId, qty, serials: serial ? [serial] : [] };
  const sendBack = () =>
    navigate('DocumentEditor', {
      start: {
        type: 'purchase_return',
        storeId: warehouse.storeId,
        warehouseId,
        lines: [{ ...line, faulty: true }],
      },
    });

  return (
    <Card
      title="Held as faulty"
      aside={
        held > 1 && (
          <Stepper
            name="faulty goods"
            value={qty}
            max={held}
            onChange={setWanted}
          />
        )
      }
    >
      <Text variant="note">
        {held} in {warehouse.name} at {warehouse.storeName}, off sale until you
        decide.
      </Text>
      <Row>
        <Decision action="restock" line={{ ...line, warehouseId }} />
        <Button fill kind="soft" label="Send back" onPress={sendBack} />
        <Decision action="scrap" line={{ ...line, warehouseId }} />
      </Row>
    </Card>
  );
}
