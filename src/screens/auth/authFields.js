import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import { TextField } from '../../components/forms/fields';

export const LoginField = props => (
  <TextField
    name="login"
    label="Phone number or e-mail"
    icon={Mail}
    inputMode="email"
    autoCapitalize="none"
    autoCorrect={false}
    autoComplete="username"
    {...props}
  />
);

export const PasswordField = props => (
  <TextField
    name="password"
    label="Password"
    icon={Lock}
    isSecret
    autoComplete="current-password"
    {...props}
  />
);

export const NewPasswordField = props => (
  <PasswordField
    autoComplete="new-password"
    hint="At least 8 characters."
    {...props}
  />
);

export const NameField = props => (
  <TextField
    name="name"
    label="Your name"
    icon={User}
    autoCapitalize="words"
    autoComplete="name"
    {...props}
  />
);

export const CodeField = props => (
  <TextField
    name="code"
    icon={KeyRound}
    inputMode="numeric"
    autoComplete="one-time-code"
    {...props}
  />
);
