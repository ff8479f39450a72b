import { MAX_MESSAGE_LENGTH } from '@nameplate/common/schemas/orderEntry';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Input } from '../../components/Input';

export function MessageBox({ proposal, ...input }) {
  return (
    <Card style={styles.box}>
      <Input
        multiline
        autoCorrect={false}
        maxLength={MAX_MESSAGE_LENGTH}
        value={proposal.input}
        onChangeText={proposal.setInput}
        style={styles.text}
        {...input}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  box: { height: 120 },
  text: { verticalAlign: 'top' },
});
