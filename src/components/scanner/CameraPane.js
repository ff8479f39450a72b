import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useDevice } from '../../store/device';
import { colors, radius, space } from '../../theme';
import { IconButton } from '../IconButton';
import { CameraDenied } from './CameraDenied';
import { watchSightings } from './sightings';
import { useCameraPermission } from './useCameraPermission';

const Corners = () => (
  <View aria-hidden style={[StyleSheet.absoluteFill, styles.corners]}>
    <Svg width="76%" height="56%" viewBox="0 0 260 180">
      <Path
        d="M2 40V18Q2 2 18 2H40M220 2H242Q258 2 258 18V40M258 140V162Q258 178 242 178H220M40 178H18Q2 178 2 162V140"
        fill="none"
        stroke={colors.amber}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  </View>
);

export function CameraPane({ onCode }) {
  const { Viewfinder } = useDevice(device => device.camera);
  const { isAllowed, ask } = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isNewShowing] = useState(watchSightings);

  if (isAllowed === null) return <View style={styles.pane} />;
  if (!isAllowed) return <CameraDenied onRetry={ask} />;
  return (
    <View style={styles.pane}>
      <Viewfinder
        isTorchOn={isTorchOn}
        onCode={code => isNewShowing(code) && onCode(code)}
        style={StyleSheet.absoluteFill}
      />
      <Corners />
      <IconButton
        icon={Flashlight}
        label="Torch"
        role="switch"
        aria-checked={isTorchOn}
        color={isTorchOn ? colors.navy : colors.white}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={[styles.torch, isTorchOn && styles.lit]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: 'hidden', backgroundColor: colors.text },
  corners: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  torch: {
    position: 'absolute',
    top: space.lg,
    right: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.slate,
  },
  lit: { backgroundColor: colors.amber },
});
