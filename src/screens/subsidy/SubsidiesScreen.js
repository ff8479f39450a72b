import { OPEN_STAGES, STAGE_LABELS } from '@nameplate/common/subsidy';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { Tabs } from '../../components/Tabs';
import { useSession } from '../../store/session';
import { useSearch } from '../../utils/useSearch';
import { useToggle } from '../../utils/useToggle';
import { ClaimList } from './ClaimList';
import { SalePicker } from './SalePicker';

const TABS = [
  { key: 'all', label: 'All' },
  ...[...OPEN_STAGES, 'settled'].map(status => ({
    key: status,
    label: STAGE_LABELS[status],
    status,
  })),
  { key: 'closed', label: 'Closed', status: 'closed' },
];

export function SubsidiesScreen({ navigation: { navigate } }) {
  const storeId = useSession(session => session.storeId);
  const search = useSearch();
  const picker = useToggle();
  const [tab, setTab] = useState('all');

  return (
    <Screen
      title="Subsidy"
      toolbar={
        <SearchBox placeholder="Sale, customer or reference" {...search.box} />
      }
      roundButton={{
        icon: Plus,
        label: 'Claim on a sale',
        onPress: picker.open,
      }}
    >
      <Tabs tabs={TABS} value={tab} onChange={setTab}>
        {({ status }) => (
          <ClaimList
            filter={{ status, storeId, q: search.q }}
            onStage={setTab}
            onAdd={picker.open}
          />
        )}
      </Tabs>
      <SalePicker
        toggle={picker}
        storeId={storeId}
        onPick={sale => navigate('SubsidyForm', { documentId: sale.id })}
      />
    </Screen>
  );
}
