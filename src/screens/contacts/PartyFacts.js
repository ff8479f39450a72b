import { isPositive, sumOf } from '@nameplate/common/money';
import { isManager } from '@nameplate/common/roles';
import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Fact, Facts } from '../../components/Facts';
import { Row } from '../../components/Layout';
import { useSession } from '../../store/session';
import { callPhone } from '../../utils/handOver';
import { useFormat } from '../../utils/useFormat';
import { BalanceFact } from './BalanceFact';

function Shortcuts({ party: { id, type, phone } }) {
  const { navigate } = useNavigation();
  const user = useSession(session => session.user);
  const shortcuts = [
    phone && { icon: Phone, label: 'Call', onPress: () => callPhone(phone) },
    type === 'customer' && {
      icon: Sparkles,
      label: 'AI insight',
      onPress: () => navigate('Insight', { customerId: id }),
    },
    isManager(user) && {
      icon: ReceiptText,
      label: 'Statement',
      onPress: () => navigate('Statement', { partyId: id }),
    },
  ];
  return (
    <Row wrap gap="xs">
      {shortcuts.filter(Boolean).map(shortcut => (
        <Button key={shortcut.label} fill kind="soft" {...shortcut} />
      ))}
    </Row>
  );
}

export function PartyFacts({ party }) {
  const format = useFormat();
  const home = useSession(session =>
    session.stores.find(({ id }) => id === party.storeId),
  );
  const credit = sumOf(party.balances, 'credit');
  return (
    <Card lead={<Avatar name={party.name} />} title={party.name}>
      <Facts>
        <Fact label="Phone" value={party.phone} />
        <BalanceFact party={party} />
        <Fact
          label="Credit to use"
          value={isPositive(credit) && format.money(credit)}
        />
        <Fact label="Seen only by" value={home?.name} />
        <Fact wide label="Address" value={party.address} />
        <Fact wide label="Note" value={party.note} />
      </Facts>
      <Shortcuts party={party} />
    </Card>
  );
}
