import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { JoinScreen } from './JoinScreen';
import { RegisterScreen } from './RegisterScreen';
import { SignInScreen } from './SignInScreen';

export const authScreens = {
  SignIn: SignInScreen,
  Register: RegisterScreen,
  Join: JoinScreen,
  ForgotPassword: ForgotPasswordScreen,
};
