import { JOB_TYPE_LABELS } from '@nameplate/common/jobs';
import { ZERO } from '@nameplate/common/money';
import { jobChange, newJob } from '@nameplate/common/schemas/jobs';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../api/client';
import { Card } from '../../components/Card';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import {
  ChoiceField,
  MoneyField,
  SelectField,
  TextField,
} from '../../components/forms/fields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useSession } from '../../store/session';
import { optionsFrom, optionsOf } from '../../utils/options';
import { ApplianceFields } from './ApplianceFields';
import { CustomerFields } from './CustomerFields';
import { TimeField } from './TimeField';
import { whatIsKnown } from './whatIsKnown';
import { NOTE_LABELS } from './wording';

const TYPES = optionsFrom(JOB_TYPE_LABELS);
const BLANK = {
  type: 'repair',
  phone: '',
  address: '',
  appliance: '',
  serial: '',
  note: '',
  fee: ZERO,
};

function JobForm({
  schema,
  start: { customerName, goods, ...values },
  ...screen
}) {
  const stores = useSession(session => session.stores);
  const form = useSchemaForm(schema, values);
  const isNew = !values.id;
  return (
    <FormScreen form={form} done="Job saved" {...screen}>
      <Card>
        <ChoiceField form={form} name="type" label="Type" options={TYPES} />
        {isNew && stores.length > 1 && (
          <SelectField
            form={form}
            name="storeId"
            label="Store"
            options={optionsOf(stores.filter(store => store.isActive))}
          />
        )}
        <CustomerFields form={form} initialName={customerName} />
      </Card>
      <Card title="Appliance">
        <ApplianceFields form={form} goods={goods} />
      </Card>
      <Card title="Work">
        <TextField
          form={form}
          name="note"
          label={NOTE_LABELS[form.watch('type')]}
          multiline
        />
        <MoneyField form={form} name="fee" label="Expected fee" />
      </Card>
      {isNew && (
        <Card title="Preferred time">
          <TimeField form={form} name="scheduledAt" />
        </Card>
      )}
    </FormScreen>
  );
}

function NewJob({ origin, onSaved }) {
  const storeId = useSession(session => session.storeId);
  const known = useQuery({
    queryKey: ['new job', origin],
    queryFn: () => whatIsKnown(origin),
    staleTime: 'static',
    gcTime: 0,
  });
  return (
    <FormLoader title="New job" query={known}>
      {start => (
        <JobForm
          title="New job"
          schema={newJob}
          start={{ ...BLANK, storeId, ...start }}
          save={values => api.post('/jobs', values)}
          onSaved={onSaved}
        />
      )}
    </FormLoader>
  );
}

export function JobFormScreen({ route, navigation }) {
  const { job, ...origin } = route.params;
  return job ? (
    <JobForm
      title="Edit job"
      schema={jobChange}
      start={job}
      save={values => api.patch(`/jobs/${job.id}`, values)}
    />
  ) : (
    <NewJob
      origin={origin}
      onSaved={({ id }) => navigation.replace('Job', { id })}
    />
  );
}
