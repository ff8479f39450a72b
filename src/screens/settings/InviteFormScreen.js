import { newInvite } from '@nameplate/common/schemas/company';
import { api } from '../../api/client';
import { useSave } from '../../api/useSave';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useSession } from '../../store/session';
import { LoginField } from '../auth/authFields';
import { PositionFields } from './PositionFields';

/** Invites someone. Given an `invite` that is still open, it sends a fresh code or withdraws it. */
export function InviteFormScreen({ route, navigation }) {
  const { invite } = route.params;
  const storeId = useSession(session => session.storeId);
  const form = useSchemaForm(
    newInvite,
    invite ?? { login: '', role: 'sales', storeIds: storeId ? [storeId] : [] },
  );
  const withdrawal = useSave(() => api.delete(`/invites/${invite.id}`), {
    done: 'Invite withdrawn',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen
      title={invite ? 'Open invite' : 'Invite someone'}
      form={form}
      save={values => api.post('/invites', values)}
      saveLabel={invite ? 'Send again' : 'Send invite'}
      done="Invite sent"
    >
      <Card>
        <LoginField
          form={form}
          hint="They get a code to join with, which works once."
          icon={undefined}
          autoComplete="off"
          readOnly={Boolean(invite)}
        />
      </Card>
      <PositionFields form={form} />
      {invite && (
        <Button
          kind="danger"
          label="Withdraw the invite"
          {...withdrawal.button}
        />
      )}
    </FormScreen>
  );
}
