import { JOB_STATUS_LABELS } from '@nameplate/common/jobs';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useList } from '../../api/queries';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { useSession } from '../../store/session';
import { useSearch } from '../../utils/useSearch';
import { JobCard } from './JobCard';
import { JobsToolbar } from './JobsToolbar';

const TABS = [
  ...Object.entries({ open: 'Open', ...JOB_STATUS_LABELS }).map(
    ([status, label]) => ({ key: status, status, label }),
  ),
  { key: 'all', label: 'All' },
];

function JobList({ tab: { status, label }, filters, onAdd }) {
  const query = useList('/jobs', { ...filters, status });
  return (
    <PagedList
      query={query}
      isFiltered={Boolean(filters.q)}
      empty={{
        icon: Wrench,
        title: status ? `No jobs are ${label.toLowerCase()}` : 'No jobs yet',
        message:
          'Installations, repairs and customers’ online requests show here.',
        action: { label: 'Book a job', onPress: onAdd },
      }}
    >
      {job => <JobCard job={job} />}
    </PagedList>
  );
}

export function JobsScreen({ route, navigation: { navigate } }) {
  const { customer, technician, status = 'open' } = route.params;
  const storeId = useSession(session => session.storeId);
  const search = useSearch();
  const [tab, setTab] = useState(status);
  const add = () => navigate('JobForm', { customer });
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
        onPress: add,
      }}
      toolbar={<JobsToolbar search={search} />}
    >
      <Tabs tabs={TABS} value={tab} onChange={setTab}>
        {shown => <JobList tab={shown} filters={filters} onAdd={add} />}
      </Tabs>
    </Screen>
  );
}
