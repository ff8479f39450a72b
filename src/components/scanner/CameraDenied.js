import CameraOff from 'lucide-react-native/icons/camera-off';
import { ScrollView, StyleSheet } from 'react-native';
import { useDevice } from '../../store/device';
import { colors, space } from '../../theme';
import { ButtonPair } from '../ButtonPair';
import { Column } from '../Layout';
import { EmptyState } from '../States';

export function CameraDenied({ onRetry }) {
  const links = useDevice(device => device.links);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.pane}
      contentContainerStyle={styles.content}
    >
      <Column>
        <EmptyState
          icon={CameraOff}
          tone="waiting"
          title="The camera is not allowed"
          message="Nameplate needs it to read barcodes. Allow it in the phone's settings, or type the code below."
        />
      </Column>
      <ButtonPair
        secondary={{ label: 'Try again', onPress: onRetry }}
        primary={{ label: 'Open settings', onPress: links.openSettings }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, padding: space.lg, justifyContent: 'center' },
});
