import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Row } from './Layout';

/** An outlined pill and a navy one. Each is a Button's props, and either may be left out. */
export function ButtonPair({ secondary, primary, style }) {
  return (
    <Row align="stretch" style={style}>
      {secondary && (
        <View style={styles.half}>
          <Button kind="outline" fill {...secondary} />
        </View>
      )}
      {primary && (
        <View style={styles.half}>
          <Button fill {...primary} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Equal halves, unless one label needs more.
  half: { flexGrow: 1, flexShrink: 1, minWidth: '38%' },
});
