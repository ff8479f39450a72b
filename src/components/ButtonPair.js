import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Row } from './Layout';

/** An outlined pill and a navy one. Each is a Button's props, and either may be left out. */
export function ButtonPair({ secondary, primary, style }) {
  return (
    <Row align="stretch" style={style}>
      {secondary && (
        <View style={styles.rest}>
          <Button kind="outline" fill {...secondary} />
        </View>
      )}
      {primary && (
        <View style={secondary ? styles.half : styles.rest}>
          <Button fill {...primary} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Equal halves, unless the main label needs more.
  half: { flexShrink: 1, minWidth: '48.8%' },
  rest: { flex: 1, minWidth: '36%' },
});
