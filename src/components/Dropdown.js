import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import {
  colors,
  radius,
  shadows,
  size,
  space,
  tones,
  typography,
} from '../theme';

const Tick = () => <Check size={18} color={colors.navy} />;

/**
 * One of a few `options` of `{ value, label }`: a store, warehouse or account.
 * It opens in place, so no card can cover it. `onNavy` is for Home's header.
 */
export function Dropdown({
  label,
  options,
  value,
  onChange,
  hasError,
  onNavy,
  disabled,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const arrow = { size: 18, color: onNavy ? colors.white : colors.navy };
  const chosen = options.find(option => option.value === value);
  return (
    <DropDownPicker
      open={isOpen}
      setOpen={setIsOpen}
      items={options}
      value={value ?? null}
      disabled={disabled}
      setValue={next => onChange(next(value))}
      placeholder="Choose"
      listMode="SCROLLVIEW"
      dropDownDirection="BOTTOM"
      maxHeight={5.5 * size.touch}
      scrollViewProps={{ nestedScrollEnabled: true }}
      props={{
        role: 'button',
        'aria-label': `${label}: ${chosen?.label ?? 'choose'}`,
        'aria-expanded': isOpen,
      }}
      itemProps={{ role: 'button' }}
      labelProps={{ numberOfLines: 1 }}
      ArrowDownIconComponent={() => <ChevronDown {...arrow} />}
      ArrowUpIconComponent={() => <ChevronUp {...arrow} />}
      TickIconComponent={Tick}
      style={[styles.box, hasError && styles.wrong, onNavy && styles.boxOnNavy]}
      disabledStyle={styles.disabled}
      textStyle={typography.input}
      labelStyle={onNavy && styles.labelOnNavy}
      placeholderStyle={styles.placeholder}
      dropDownContainerStyle={onNavy ? styles.floatingList : styles.list}
      listItemContainerStyle={styles.item}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: size.button,
    paddingHorizontal: space.md,
    borderColor: colors.outline,
  },
  wrong: { borderColor: tones.bad.text },
  disabled: { backgroundColor: colors.field },
  boxOnNavy: {
    justifyContent: 'flex-start',
    paddingHorizontal: 0,
    borderWidth: 0,
    backgroundColor: colors.navy,
  },
  labelOnNavy: {
    ...typography.heading,
    color: colors.white,
    // As wide as its text, so that the arrow stands beside it.
    flex: -1,
  },
  placeholder: { color: colors.secondary },
  list: {
    position: 'relative',
    top: 0,
    borderTopWidth: 0,
    borderColor: colors.outline,
  },
  floatingList: {
    ...shadows.raised,
    borderWidth: 0,
    borderRadius: radius.card,
  },
  item: { height: 'auto', minHeight: size.touch, paddingHorizontal: space.md },
});
