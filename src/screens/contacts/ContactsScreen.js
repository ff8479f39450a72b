import { seesCost } from '@nameplate/common/roles';
import { useState } from 'react';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { Tabs } from '../../components/Tabs';
import { useSession } from '../../store/session';
import { useSearch } from '../../utils/useSearch';
import { PartyList } from './PartyList';

const TABS = [
  { key: 'customer', label: 'Customers' },
  { key: 'supplier', label: 'Suppliers' },
];

export function ContactsScreen() {
  const user = useSession(session => session.user);
  const search = useSearch();
  const [type, setType] = useState('customer');
  return (
    <Screen
      title="Contacts"
      toolbar={<SearchBox placeholder="Name or phone" {...search.box} />}
    >
      {seesCost(user) ? (
        <Tabs tabs={TABS} value={type} onChange={setType}>
          {tab => <PartyList type={tab.key} q={search.q} />}
        </Tabs>
      ) : (
        <PartyList type="customer" q={search.q} />
      )}
    </Screen>
  );
}
