import { signIn } from '@nameplate/common/schemas/auth';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonPair } from '../../components/ButtonPair';
import { space } from '../../theme';
import { AuthFrame } from './AuthFrame';
import { LoginField, PasswordField } from './authFields';
import { useWayIn } from './useWayIn';

export function SignInScreen({ navigation }) {
  const { form, submit } = useWayIn('/auth/sign-in', signIn);
  const open = screen => () =>
    navigation.navigate(screen, { login: form.getValues('login') });
  return (
    <AuthFrame
      isFirst
      title="Nameplate"
      message="Every unit, from delivery to repair"
    >
      <LoginField form={form} />
      <PasswordField form={form} onSubmitEditing={submit.onPress} />
      <View style={styles.forgot}>
        <Button
          kind="link"
          label="Forgot password?"
          onPress={open('ForgotPassword')}
        />
      </View>
      <Button label="Sign in" {...submit} />
      <ButtonPair
        secondary={{
          small: true,
          label: 'Create a company',
          onPress: open('Register'),
        }}
        primary={{
          small: true,
          kind: 'outline',
          label: 'Use an invite code',
          onPress: open('Join'),
        }}
      />
    </AuthFrame>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', marginVertical: -space.sm },
});
