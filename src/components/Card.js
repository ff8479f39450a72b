import { StyleSheet } from 'react-native';
import { colors, radius, shadows, space, tones } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Surface } from './Touchable';

/**
 * `lead`, an icon or Avatar, stands before the `title`, and `aside`, often a Pill,
 * opposite it. A card that can be pressed holds no other control.
 */
export function Card({ lead, title, aside, tone, onPress, style, children }) {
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
          {lead}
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
