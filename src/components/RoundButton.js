import { StyleSheet } from 'react-native';
import { colors, radius, shadows, size, space } from '../theme';
import { IconButton } from './IconButton';

/** A screen's main action, floating at the bottom centre of its parent. */
export function RoundButton(props) {
  return (
    <IconButton
      color={colors.white}
      iconSize={26}
      style={styles.button}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    ...shadows.raised,
    position: 'absolute',
    bottom: space.lg,
    alignSelf: 'center',
    width: size.roundButton,
    height: size.roundButton,
    borderRadius: radius.round,
    backgroundColor: colors.navy,
  },
});
