import { joining } from '@nameplate/common/schemas/auth';
import { Button } from '../../components/Button';
import { AuthFrame } from './AuthFrame';
import {
  CodeField,
  LoginField,
  NameField,
  NewPasswordField,
} from './authFields';
import { useWayIn } from './useWayIn';

export function JoinScreen({ route }) {
  const { form, submit } = useWayIn('/auth/join', joining, {
    code: '',
    name: '',
    ...route.params,
  });
  return (
    <AuthFrame
      title="Join your team"
      message="Use the number or address that your invite came to"
    >
      <LoginField form={form} />
      <CodeField form={form} label="Invite code" />
      <NameField form={form} />
      <NewPasswordField form={form} />
      <Button label="Join" {...submit} />
    </AuthFrame>
  );
}
