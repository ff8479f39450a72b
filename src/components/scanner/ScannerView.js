import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../theme';
import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { CameraPane } from './CameraPane';
import { CodeEntry } from './CodeEntry';
import { PhotoChoices } from './PhotoChoices';
import { RecentReads } from './RecentReads';
import { usePhotoCodes } from './usePhotoCodes';
import { useReads } from './useReads';

export function ScannerView({ title, summary, onCode, onClose }) {
  const insets = useSafeAreaInsets();
  const { reads, read, report, isBusy } = useReads(onCode);
  const photo = usePhotoCodes({ read, report });
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { paddingTop: insets.top }]}
    >
      <Row style={styles.heading}>
        <Column fill>
          <Text
            variant="heading"
            role="heading"
            color={colors.white}
            numberOfLines={2}
          >
            {title}
          </Text>
          {Boolean(summary) && <Text color={colors.amber}>{summary}</Text>}
        </Column>
        <View style={styles.done}>
          <Button kind="soft" label="Done" isBusy={isBusy} onPress={onClose} />
        </View>
      </Row>
      <CameraPane onCode={read} />
      <Column
        gap="sm"
        style={[styles.panel, { paddingBottom: insets.bottom + space.lg }]}
      >
        <RecentReads reads={reads} />
        <PhotoChoices codes={photo.choices} onChoose={photo.choose} />
        <CodeEntry onCode={read} photo={photo} />
      </Column>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.navy },
  heading: { paddingHorizontal: space.lg, paddingVertical: space.md },
  done: { minWidth: 76 },
  panel: { padding: space.lg, backgroundColor: colors.white },
});
