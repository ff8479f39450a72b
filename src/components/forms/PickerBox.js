import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { colors } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, fieldStyles } from './FieldFrame';

/** Looks like a field, and opens a picker. */
export function PickerBox({
  text,
  placeholder = 'Choose',
  icon: Icon = ChevronRight,
  onPress,
  ...frame
}) {
  return (
    <FieldFrame {...frame}>
      <Touchable
        label={`${frame.label}: ${text || placeholder}`}
        onPress={onPress}
        style={[fieldStyles.box, frame.error && fieldStyles.wrong]}
      >
        <Text
          variant="input"
          color={text ? colors.text : colors.secondary}
          fill
        >
          {text || placeholder}
        </Text>
        <Icon size={18} color={colors.navy} />
      </Touchable>
    </FieldFrame>
  );
}
