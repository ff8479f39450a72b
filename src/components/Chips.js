import { ScrollView, StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A filter or choice. It is drawn smaller than its touch target. */
export function Chip({
  label,
  icon: Icon,
  isSelected,
  role = 'checkbox',
  onPress,
}) {
  const color = isSelected ? colors.white : colors.navy;
  const choice = isSelected !== undefined && {
    role,
    'aria-checked': isSelected,
  };
  return (
    <Touchable
      {...choice}
      label={label}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, isSelected && styles.selected]}>
        {Icon && <Icon size={14} color={color} />}
        <Text
          variant="tag"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

/** One choice among `options` of `{ value, label }`. */
export function ChoiceChips({ options, value, onChange, wrap }) {
  const chips = options.map(option => (
    <Chip
      key={option.label}
      role="radio"
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  return wrap ? (
    <Row wrap gap={null} style={styles.wrapped}>
      {chips}
    </Row>
  ) : (
    <ChipRow>{chips}</ChipRow>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: space.md,
    paddingVertical: 7,
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.white,
  },
  selected: { borderColor: colors.navy, backgroundColor: colors.navy },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  line: { gap: space.sm },
  wrapped: { columnGap: space.sm },
});
