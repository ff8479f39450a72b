import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../components/Gradient';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radius, shadows, space } from '../../theme';
import { stateOf } from './units';

const LONG_SERIAL = 16;
const RIVETS = ['top', 'bottom'].flatMap(edge =>
  ['left', 'right'].map(side => ({ [edge]: space.sm, [side]: space.sm })),
);

/** A unit's product, serial and state, drawn as the plate on its back. It opens the product. */
export function UnitPlate({ unit }) {
  const { navigate } = useNavigation();
  return (
    <Touchable
      onPress={() => navigate('Product', { id: unit.productId })}
      style={styles.plate}
    >
      <Gradient from={colors.navy} to={colors.gloss} start={0.2} slant={1.4} />
      {RIVETS.map((corner, index) => (
        <View key={index} style={[styles.rivet, corner]} />
      ))}
      <Row align="flex-start">
        <Text
          variant="heading"
          color={colors.white}
          fill
        >{`${unit.productName}\u00A0›`}</Text>
        <Pill {...stateOf(unit)} />
      </Row>
      <Column>
        <Text variant="tag" color={colors.amber}>
          Serial number
        </Text>
        <Text
          variant={unit.serial.length > LONG_SERIAL ? 'figure' : 'display'}
          color={colors.white}
        >
          {unit.serial}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plate: {
    ...shadows.card,
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
    gap: space.md,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.navy,
  },
  rivet: {
    position: 'absolute',
    width: 6,
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
});
