import { registration } from '@nameplate/common/schemas/auth';
import Building from 'lucide-react-native/icons/building';
import Store from 'lucide-react-native/icons/store';
import { Button } from '../../components/Button';
import { RegionFields } from '../../components/forms/RegionFields';
import { TextField } from '../../components/forms/fields';
import { phoneRegion } from '../../utils/region';
import { AuthFrame } from './AuthFrame';
import { LoginField, NameField, NewPasswordField } from './authFields';
import { useWayIn } from './useWayIn';

export function RegisterScreen({ route }) {
  const { form, submit } = useWayIn('/auth/register', registration, {
    name: '',
    companyName: '',
    storeName: '',
    ...phoneRegion(),
    ...route.params,
  });
  return (
    <AuthFrame title="Create a company" message="You will be its headquarters">
      <NameField form={form} />
      <LoginField form={form} />
      <NewPasswordField form={form} />
      <TextField
        form={form}
        name="companyName"
        label="Company name"
        icon={Building}
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="storeName"
        label="First store"
        icon={Store}
        autoCapitalize="words"
      />
      <RegionFields form={form} />
      <Button label="Create company" {...submit} />
    </AuthFrame>
  );
}
