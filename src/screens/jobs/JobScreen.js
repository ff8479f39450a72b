import { JOB_TYPE_LABELS, canTakeStep } from '@nameplate/common/jobs';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRecord } from '../../api/queries';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { useSession } from '../../store/session';
import { ChargesCard } from './ChargesCard';
import { Stars } from './Stars';
import { CancelButton, ReopenButton } from './UndoButtons';
import { VisitCard } from './VisitCard';
import { WorkCard } from './WorkCard';
import { useNextSteps } from './useNextSteps';

function Notices({ job, maySchedule }) {
  return (
    <>
      {job.status === 'requested' && !maySchedule && (
        <Banner icon={Hourglass} tone="neutral">
          A manager will choose the technician and time.
        </Banner>
      )}
      {job.objection && (
        <Banner icon={TriangleAlert} tone="bad">
          {job.objection}. Correct the serial or the customer, or cancel the
          job.
        </Banner>
      )}
      {job.hasClash && (
        <Banner icon={TriangleAlert}>
          {job.technicianName} has another visit at this time.
        </Banner>
      )}
      {job.rating && (
        <Card title="Customer’s rating" aside={<Stars rating={job.rating} />}>
          {job.ratingComment && <Text>“{job.ratingComment}”</Text>}
          <Text variant="caption">A rated job can no longer change.</Text>
        </Card>
      )}
    </>
  );
}

export function JobScreen({ route, navigation }) {
  const user = useSession(session => session.user);
  const query = useRecord(`/jobs/${route.params.id}`);
  const can = step => query.data && canTakeStep(user, query.data, step);
  const edit = can('edit') && {
    icon: Pencil,
    label: 'Edit job',
    onPress: () => navigation.push('JobForm', { job: query.data }),
  };

  return (
    <Screen
      title={JOB_TYPE_LABELS[query.data?.type] ?? 'Job'}
      action={edit}
      {...useNextSteps(query.data)}
    >
      <Loaded query={query}>
        {job => (
          <Page onRefresh={query.refetch}>
            <Notices job={job} maySchedule={can('schedule')} />
            <WorkCard job={job} />
            <VisitCard job={job} />
            <PhotoStrip
              owner={{ jobId: job.id }}
              hint="The fault, the rating plate or the finished work."
              isReadOnly={Boolean(job.rating) || job.status === 'cancelled'}
            />
            {job.status !== 'cancelled' && <ChargesCard job={job} />}
            {can('cancel') && <CancelButton job={job} />}
            {can('reopen') && <ReopenButton job={job} />}
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}
