import { pick } from '@nameplate/common/lists';
import { useNavigation, useRoute } from '@react-navigation/native';

/** The Button that hands the matched lines to the editor that asked for them, or else to a new sale. */
export function useAddToDocument(proposed = []) {
  const navigation = useNavigation();
  const { forEditor } = useRoute().params;
  const lines = proposed
    .filter(line => line.productId)
    .map(line => pick(line, ['productId', 'qty']));
  return {
    label: 'Add to document',
    disabled: lines.length === 0,
    onPress: () =>
      forEditor
        ? navigation.popTo('DocumentEditor', { add: lines }, { merge: true })
        : navigation.replace('DocumentEditor', {
            start: { type: 'sale', lines },
          }),
  };
}
