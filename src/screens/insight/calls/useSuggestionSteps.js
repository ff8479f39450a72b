import { useNavigation } from '@react-navigation/native';
import { copyText } from '../../../utils/handOver';

/** With several, buttons at the foot of the screen would not say which they act on. */
export const soleOf = (suggestions = []) =>
  suggestions.length === 1 ? suggestions[0] : undefined;

/** The buttons that act on a suggestion, as a Screen's `primary` and `secondary`. */
export function useSuggestionSteps(suggestion) {
  const { navigate } = useNavigation();
  if (!suggestion) return {};
  const { kind, customer, offer, evidence, message } = suggestion;
  const secondary = { label: 'Copy message', onPress: () => copyText(message) };
  if (!customer) return { secondary };

  const openJob = () => navigate('Job', { id: evidence[0].id });
  const startSale = () =>
    navigate('DocumentEditor', {
      start: {
        type: 'sale',
        storeId: offer?.storeId ?? customer.storeId,
        warehouseId: offer?.warehouseId,
        party: { id: customer.id, name: customer.name },
        lines: offer ? [{ productId: offer.productId, qty: 1 }] : [],
      },
    });
  return {
    secondary,
    primary:
      kind === 'service'
        ? { label: 'Open the job', onPress: openJob }
        : { label: 'Start a sale', onPress: startSale },
  };
}
