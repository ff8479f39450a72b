import { dotted } from '@nameplate/common/prose';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { size } from '../../../theme';

/** A product's name over those of the `notes` that apply. */
export function LineHeading({ product, notes, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.heading}>
      <Text variant="strong">{product.name}</Text>
      <Text variant="caption">{dotted(...notes) || product.sku}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, minHeight: size.touch },
});
