import { dispatch } from '@nameplate/common/schemas/jobs';
import { keepPreviousData } from '@tanstack/react-query';
import { api } from '../../api/client';
import { useRecord } from '../../api/queries';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { FormScreen } from '../../components/forms/FormScreen';
import { ChoiceField } from '../../components/forms/fields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { serverNow } from '../../store/clock';
import { useFormat } from '../../utils/useFormat';
import { TechnicianField } from './TechnicianField';
import { TimeField } from './TimeField';
import { nextVisitingHour } from './visitingHours';
import { titleOf } from './wording';

const DURATIONS = [
  { value: 30, label: '30 min' },
  ...[1, 2, 4, 8].map(hours => ({ value: hours * 60, label: `${hours} h` })),
];

export function ScheduleJobScreen({ route }) {
  const { job } = route.params;
  const { timeZone } = useFormat();
  const form = useSchemaForm(dispatch, {
    technicianId: job.technicianId,
    scheduledAt: job.scheduledAt ?? nextVisitingHour(serverNow(), timeZone),
    minutes: job.minutes,
  });
  const { scheduledAt, minutes } = form.watch();
  const technicians = useRecord(
    `/jobs/${job.id}/technicians`,
    { scheduledAt, minutes },
    { placeholderData: keepPreviousData },
  );

  return (
    <FormScreen
      title="Schedule job"
      form={form}
      save={values => api.post(`/jobs/${job.id}/schedule`, values)}
      done="Job scheduled"
    >
      <Card title={titleOf(job)}>
        <Text variant="note">{job.address || job.customerName}</Text>
        <TimeField form={form} name="scheduledAt" />
        <ChoiceField
          form={form}
          name="minutes"
          label="Time needed"
          options={DURATIONS}
        />
      </Card>
      <SectionTitle>Technician</SectionTitle>
      <Loaded query={technicians}>
        {({ items }) => (
          <TechnicianField
            form={form}
            name="technicianId"
            technicians={items}
          />
        )}
      </Loaded>
    </FormScreen>
  );
}
