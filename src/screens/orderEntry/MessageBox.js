import { MAX_MESSAGE_LENGTH } from '@nameplate/common/schemas/orderEntry';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Input } from '../../components/Input';

export function MessageBox({ proposal, ...input }) {
  return (
    <Card style={proposal.isCurrent ? styles.read : styles.open}>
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
  open: { height: 168 },
  read: { height: 112 },
  text: { verticalAlign: 'top' },
});
