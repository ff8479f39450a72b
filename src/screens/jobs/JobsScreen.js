import { JOB_STATUS_LABELS } from '@nameplate/common/jobs';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import Star from 'lucide-react-native/icons/star';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useList } from '../../api/queries';
import { Chip, ChipRow } from '../../components/Chips';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { Tabs } from '../../components/Tabs';
import { useSession } from '../../store/session';
import { useSearch } from '../../utils/useSearch';
import { JobCard } from './JobCard';

const TABS = [
  ...Object.entries({ open: 'Open', ...JOB_STATUS_LABELS }).map(
    ([status, label]) => ({ key: status, status, label }),
  ),
  { key: 'all', label: 'All' },
];

function JobList({ tab: { status, label }, filters }) {
  const query = useList('/jobs', { ...filters, status });
  return (
    <PagedList
      query={query}
      isFiltered={Boolean(filters.q)}
      empty={{
        icon: Wrench,
        title: status ? `No jobs are ${label.toLowerCase()}` : 'No jobs yet',
        message: 'Add an installation or repair with the button below.',
      }}
    >
      {job => <JobCard job={job} />}
    </PagedList>
  );
}

export function JobsScreen({ route, navigation: { navigate, setParams } }) {
  const { customer, technician, status = 'open' } = route.params;
  const { user, storeId } = useSession();
  const search = useSearch();
  const [tab, setTab] = useState(status);
  const isMine = technician?.id === user.id;
  const filters = {
    q: search.q,
    storeId,
    customerId: customer?.id,
    technicianId: technician?.id,
  };

  return (
    <Screen
      title="After-sales"
      action={{
        icon: QrCode,
        label: 'Repair request link',
        onPress: () => navigate('RepairLink'),
      }}
      roundButton={{
        icon: Plus,
        label: 'New job',
        onPress: () => navigate('JobForm', { customer }),
      }}
      toolbar={
        <>
          <SearchBox
            placeholder="Customer, serial or appliance"
            {...search.box}
          />
          <ChipRow>
            {customer && (
              <Chip
                icon={X}
                label={customer.name}
                onPress={() => setParams({ customer: null })}
              />
            )}
            {technician && !isMine && (
              <Chip
                icon={X}
                label={technician.name}
                onPress={() => setParams({ technician: null })}
              />
            )}
            <Chip
              label="My jobs"
              isSelected={isMine}
              onPress={() =>
                setParams({ technician: isMine ? null : { id: user.id } })
              }
            />
            <Chip
              icon={CalendarRange}
              label="Day view"
              onPress={() => navigate('JobDay')}
            />
            <Chip
              icon={Star}
              label="Ratings"
              onPress={() => navigate('Ratings')}
            />
          </ChipRow>
        </>
      }
    >
      <Tabs tabs={TABS} value={tab} onChange={setTab}>
        {shown => <JobList tab={shown} filters={filters} />}
      </Tabs>
    </Screen>
  );
}
