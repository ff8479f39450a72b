import { screen } from '@testing-library/react-native';
import { fill, openApp, openHome, see, signIn, tap } from './support/app';

test('a wrong password is refused, and the login stays as typed', async () => {
  openApp();
  await fill('Phone number or e-mail', 'mei@example.com');
  await fill('Password', 'not the password');
  await tap('Sign in');

  await see('That login and password do not match.');
  expect(screen.getByLabelText('Phone number or e-mail')).toHaveDisplayValue(
    'mei@example.com',
  );
});

test('an unreachable server asks for another try, which succeeds', async () => {
  const server = openApp();
  server.switches.isUnreachable = true;
  await signIn(server);
  await see(/^Cannot reach the server/);

  server.switches.isUnreachable = false;
  await tap('Sign in');
  await see('New sale');
});

test('a 401 returns to Sign-in', async () => {
  const { records } = await openHome();
  records.token = 'ended on the server';
  await tap('Products');

  await see('Forgot password?');
  expect(screen.queryByText('Fridge X')).toBeNull();
});
