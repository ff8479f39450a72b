import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Coins from 'lucide-react-native/icons/coins';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { ListRow, RowCard } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { PartyPicker } from '../../components/pickers/PartyPicker';
import { useToggle } from '../../utils/useToggle';

export function NewEntrySheet({ toggle }) {
  const { navigate } = useNavigation();
  const picker = useToggle();
  const [partyType, setPartyType] = useState('customer');

  const opening = (screen, params) => () => {
    toggle.close();
    navigate(screen, params);
  };
  const picking = type => () => {
    toggle.close();
    setPartyType(type);
    picker.open();
  };

  return (
    <>
      <Sheet toggle={toggle} title="New entry">
        <RowCard>
          <ListRow
            icon={HandCoins}
            title="Customer payment"
            note="A receipt, an advance or a refund"
            onPress={picking('customer')}
          />
          <ListRow
            icon={Truck}
            title="Supplier payment"
            note="A payment, an advance or a refund"
            onPress={picking('supplier')}
          />
          <ListRow
            icon={ReceiptText}
            title="Expense"
            note="Rent, wages and other running costs"
            onPress={opening('CashEntryForm', { kind: 'expense' })}
          />
          <ListRow
            icon={Coins}
            title="Income"
            note="Earned without a sale, such as a rebate"
            onPress={opening('CashEntryForm', { kind: 'income' })}
          />
          <ListRow
            icon={ArrowLeftRight}
            title="Transfer"
            note="Between accounts, or to another store"
            onPress={opening('TransferForm')}
          />
        </RowCard>
      </Sheet>
      <PartyPicker
        toggle={picker}
        type={partyType}
        onPick={party => navigate('PaymentForm', { partyId: party.id })}
      />
    </>
  );
}
