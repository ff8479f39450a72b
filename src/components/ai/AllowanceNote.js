import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRecord } from '../../api/queries';
import { useIsOnline } from '../../store/connection';
import { useFormat } from '../../utils/useFormat';
import { Banner } from '../Banner';
import { Text } from '../Text';

/** Goes wherever a tap asks for AI: says what is left, or why the tap cannot work. */
export function AllowanceNote() {
  const { navigate } = useNavigation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const { data: allowance } = useRecord('/ai/allowance');

  if (!isOnline) return <Banner icon={CloudOff}>AI needs a connection.</Banner>;
  if (!allowance || allowance.left === null) return null;
  if (allowance.left > 0) {
    return (
      <Text variant="caption" align="center">
        {allowance.left} of {allowance.freeCalls} free AI calls left this month
      </Text>
    );
  }
  return (
    <Banner icon={Sparkles} onPress={() => navigate('Subscription')}>
      No free AI calls are left until{' '}
      {format.date(allowance.renewsOn, 'D MMMM')}. See the Pro plan ›
    </Banner>
  );
}
