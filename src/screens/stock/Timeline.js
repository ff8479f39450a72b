import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Surface } from '../../components/Touchable';
import { colors, radius, size, space } from '../../theme';
import { useFormat } from '../../utils/useFormat';
import { describeEvent } from './events';

function Moment({ event, isOldest }) {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { icon: Icon, title, detail, link } = describeEvent(event);
  return (
    <Surface onPress={link && (() => navigate(...link))} style={styles.moment}>
      <View style={styles.rail}>
        <View style={styles.dot}>
          <Icon size={16} color={colors.white} />
        </View>
        {!isOldest && <View style={styles.thread} />}
      </View>
      <Column fill style={!isOldest && styles.spaced}>
        <Row align="baseline">
          <Text variant="strong" fill>
            {title}
          </Text>
          <Text variant="caption">{format.date(event.at)}</Text>
        </Row>
        <Text variant="caption">
          {detail}
          {link && '\u00A0›'}
        </Text>
      </Column>
    </Surface>
  );
}

/** A unit's events, newest first. */
export function Timeline({ events }) {
  return (
    <Card style={styles.card}>
      {events
        .map((event, index) => (
          <Moment key={index} event={event} isOldest={index === 0} />
        ))
        .reverse()}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.xs },
  moment: { minHeight: size.touch, flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  dot: {
    padding: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.slate,
  },
  thread: { flex: 1, width: 2, backgroundColor: colors.line },
  spaced: { paddingBottom: space.xl },
});
