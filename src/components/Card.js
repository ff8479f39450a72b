import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space, tones } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `aside`, often a Pill, stands opposite the `title`. A card that can be pressed holds no other control. */
export function Card({ title, aside, tone, onPress, style, children }) {
  const Surface = onPress ? Touchable : View;
  return (
    <Surface
      onPress={onPress}
      style={[
        styles.card,
        tone && { backgroundColor: tones[tone].fill },
        style,
      ]}
    >
      {Boolean(title) && (
        <Row>
          <Text variant="strong" fill>
            {title}
          </Text>
          {aside}
        </Row>
      )}
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    padding: space.md,
    gap: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
});
