import { ZERO } from '@nameplate/common/money';
import { completion } from '@nameplate/common/schemas/jobs';
import { api } from '../../api/client';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { FormScreen } from '../../components/forms/FormScreen';
import {
  MoneyField,
  SelectField,
  TextField,
} from '../../components/forms/fields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { useAccountsOf } from '../../store/accounts';
import { optionsOf } from '../../utils/options';
import { fillIn } from './fillIn';
import { titleOf } from './wording';

export function CompleteJobScreen({ route }) {
  const { job } = route.params;
  const accounts = useAccountsOf(job.storeId);
  const form = useSchemaForm(completion, {
    outcome: job.outcome,
    fee: job.fee,
    paid: ZERO,
    accountId: accounts[0].id,
  });

  return (
    <FormScreen
      title="Complete job"
      form={form}
      save={values => api.post(`/jobs/${job.id}/complete`, values)}
      saveLabel="Complete job"
      done="Job completed"
    >
      <Card title={titleOf(job)}>
        <TextField form={form} name="outcome" label="Work done" multiline />
      </Card>
      <PhotoStrip owner={{ jobId: job.id }} hint="Show the finished work." />
      <Card title="Payment">
        <Row align="flex-start">
          <MoneyField fill form={form} name="fee" label="Fee" />
          <MoneyField fill form={form} name="paid" label="Paid now" />
        </Row>
        <Button
          kind="soft"
          label="Paid in full"
          onPress={() => fillIn(form, { paid: form.getValues('fee') })}
        />
        <SelectField
          form={form}
          name="accountId"
          label="Account"
          hint="What is not paid now goes on the customer’s balance."
          options={optionsOf(accounts)}
        />
      </Card>
    </FormScreen>
  );
}
