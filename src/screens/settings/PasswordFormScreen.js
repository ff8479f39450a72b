import { passwordChange } from '@nameplate/common/schemas/auth';
import { api } from '../../api/client';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { updateSession } from '../../store/session';
import { NewPasswordField, PasswordField } from '../auth/authFields';

// The change ends every sign-in, and answers a new one for this phone.
const changePassword = async values =>
  updateSession(await api.post('/auth/change-password', values));

export function PasswordFormScreen() {
  const form = useSchemaForm(passwordChange, {
    currentPassword: '',
    password: '',
  });
  return (
    <FormScreen
      title="Change password"
      form={form}
      save={changePassword}
      done="Password changed"
    >
      <Card>
        <PasswordField
          form={form}
          name="currentPassword"
          label="Current password"
          icon={undefined}
        />
        <NewPasswordField
          form={form}
          label="New password"
          hint="At least 8 characters. Your other phones will be signed out."
          icon={undefined}
        />
      </Card>
    </FormScreen>
  );
}
