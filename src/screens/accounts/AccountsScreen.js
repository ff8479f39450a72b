import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { useSession } from '../../store/session';
import { useToggle } from '../../utils/useToggle';
import { NewEntrySheet } from './NewEntrySheet';
import { CashTab } from './tabs/CashTab';
import { DebtsTab } from './tabs/DebtsTab';
import { ProfitTab } from './tabs/ProfitTab';
import { VouchersTab } from './tabs/VouchersTab';

const TABS = [
  { key: 'cash', label: 'Cash', Content: CashTab },
  { key: 'customer', label: 'Receivable', Content: DebtsTab },
  { key: 'supplier', label: 'Payable', Content: DebtsTab },
  { key: 'profit', label: 'Profit', Content: ProfitTab },
  { key: 'vouchers', label: 'Entries', Content: VouchersTab },
];

export function AccountsScreen() {
  const storeId = useSession(session => session.storeId);
  const [tab, setTab] = useState('cash');
  const adding = useToggle();
  return (
    <Screen
      title="Accounts"
      roundButton={{ icon: Plus, label: 'New entry', onPress: adding.open }}
    >
      <Tabs tabs={TABS} value={tab} onChange={setTab}>
        {({ key, Content }) => <Content type={key} storeId={storeId} />}
      </Tabs>
      <NewEntrySheet toggle={adding} />
    </Screen>
  );
}
