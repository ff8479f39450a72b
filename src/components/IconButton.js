import { StyleSheet } from 'react-native';
import { colors, size } from '../theme';
import { Touchable } from './Touchable';

export function IconButton({
  icon: Icon,
  color = colors.navy,
  iconSize = 22,
  style,
  ...props
}) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
