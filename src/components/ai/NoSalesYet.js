import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../States';

/** An EmptyState for what is worked out from sales, whose next step is to make one. */
export function NoSalesYet(state) {
  const { navigate } = useNavigation();
  const onPress = () => navigate('DocumentEditor', { start: { type: 'sale' } });
  return <EmptyState {...state} action={{ label: 'New sale', onPress }} />;
}
