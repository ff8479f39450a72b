import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, radius, size, space, tones } from '../../../theme';
import { useFormat } from '../../../utils/useFormat';

const SERIALS_SHOWN = 6;

export function TagRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

/** A small square button under a line. `label` is what it does, where its text does not say. */
export function Tag({ text, label = text, icon: Icon, tone, onPress }) {
  const { text: color = colors.text, fill = colors.field } = tones[tone] ?? {};
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      <Row gap="xs" style={[styles.tag, { backgroundColor: fill }]}>
        {Boolean(text) && (
          <Text variant="tag" color={color} style={styles.text}>
            {text}
          </Text>
        )}
        {Icon && <Icon size={12} strokeWidth={3} color={color} />}
      </Row>
    </Touchable>
  );
}

/** The last few `serials`, each with the Tag props that `tagOf` gives, and a way to the rest. */
export function SerialTags({ serials, tagOf, onShowAll }) {
  const format = useFormat();
  const hidden = serials.length - SERIALS_SHOWN;
  return (
    <>
      {serials.slice(-SERIALS_SHOWN).map(serial => (
        <Tag key={serial} text={serial} {...tagOf(serial)} />
      ))}
      {hidden > 0 && (
        <Tag
          text={`and ${format.count(hidden)} more`}
          tone="neutral"
          onPress={onShowAll}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    paddingVertical: space.xs,
    justifyContent: 'center',
  },
  tag: {
    minHeight: 30,
    paddingHorizontal: 10,
    paddingVertical: 7,
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  text: { flexShrink: 1 },
});
