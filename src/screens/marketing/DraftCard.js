import {
  MARKETING_TYPES,
  MAX_MARKETING_LENGTH,
} from '@nameplate/common/schemas/marketing';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Input } from '../../components/Input';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { colors, radius, space, typography } from '../../theme';
import { copyText, shareText } from '../../utils/handOver';

export function DraftCard({ draft: { type, text }, onEdit }) {
  const face = type === 'slogan' ? typography.figure : typography.body;
  return (
    <Card>
      <Row>
        <Column fill>
          <Text variant="strong">{MARKETING_TYPES[type]}</Text>
          <Text variant="caption">Tap the text to edit</Text>
        </Column>
        <Button
          kind="link"
          icon={Copy}
          label="Copy"
          onPress={() => copyText(text)}
        />
        <Button
          kind="link"
          icon={Share}
          label="Share"
          onPress={() => shareText(text)}
        />
      </Row>
      <View style={styles.paper}>
        {/* An unseen copy gives the input its height, so that only the page scrolls. */}
        <Text aria-hidden style={[face, styles.unseen]}>{`${text} `}</Text>
        <Input
          label="Text"
          multiline
          scrollEnabled={false}
          maxLength={MAX_MARKETING_LENGTH}
          value={text}
          onChangeText={onEdit}
          style={[face, StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: { borderRadius: radius.control, backgroundColor: colors.mint },
  unseen: { padding: space.md, opacity: 0 },
  input: { padding: space.md, verticalAlign: 'top' },
});
