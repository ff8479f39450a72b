import { passwordReset } from '@nameplate/common/schemas/auth';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { api } from '../../api/client';
import { useSave } from '../../api/useSave';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { AuthFrame } from './AuthFrame';
import { CodeField, LoginField, NewPasswordField } from './authFields';
import { useWayIn } from './useWayIn';

export function ForgotPasswordScreen({ route }) {
  const [isSent, setIsSent] = useState(false);
  const { form, submit } = useWayIn('/auth/reset-password', passwordReset, {
    code: '',
    ...route.params,
  });
  const sending = useSave(login => api.post('/auth/send-code', { login }), {
    form,
    onSuccess: () => setIsSent(true),
  });

  async function send() {
    if (await form.trigger('login')) sending.mutate(form.getValues('login'));
  }

  return (
    <AuthFrame
      title="Forgot password"
      message="Sign in with a code and choose a new one"
    >
      <LoginField form={form} />
      {isSent && (
        <>
          <Banner icon={MailCheck} tone="good">
            If there is such an account, a code is on its way.
          </Banner>
          <CodeField form={form} label="Sign-in code" />
          <NewPasswordField form={form} label="New password" />
          <Button label="Save and sign in" {...submit} />
        </>
      )}
      <Button
        kind={isSent ? 'link' : 'primary'}
        label={isSent ? 'Send another code' : 'Send me a code'}
        isBusy={sending.isPending}
        onPress={send}
      />
    </AuthFrame>
  );
}
