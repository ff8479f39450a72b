import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { StyleSheet, View } from 'react-native';
import { space, tones } from '../../theme';
import { Banner } from '../Banner';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

const ICONS = {
  good: CircleCheck,
  waiting: Info,
  bad: CircleAlert,
  quiet: ScanBarcode,
};
const READY = { tone: 'quiet', message: 'Ready for the first code' };

export function RecentReads({ reads: [latest = READY, ...earlier] }) {
  return (
    <Column gap="xs">
      <View role="status" aria-live="polite">
        <Banner icon={ICONS[latest.tone]} tone={latest.tone}>
          {latest.message}
        </Banner>
      </View>
      {earlier.map(({ id, tone, message }) => {
        const Icon = ICONS[tone];
        return (
          <Row key={id} style={styles.earlier}>
            <Icon size={14} color={tones[tone].text} />
            <Text variant="caption" numberOfLines={1} fill>
              {message}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  earlier: { paddingHorizontal: space.lg },
});
