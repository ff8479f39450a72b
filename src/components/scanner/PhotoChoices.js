import { ScrollView, StyleSheet } from 'react-native';
import { size } from '../../theme';
import { Chip } from '../Chips';
import { Row } from '../Layout';
import { Text } from '../Text';

export function PhotoChoices({ codes, onChoose }) {
  if (codes.length === 0) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.choices}>
      <Text variant="caption">Found in the photo. Tap each one to use.</Text>
      <Row wrap style={styles.chips}>
        {codes.map(code => (
          <Chip key={code} label={code} onPress={() => onChoose(code)} />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  choices: { maxHeight: 3 * size.touch },
  chips: { rowGap: 0 },
});
