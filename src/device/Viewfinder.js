import { Camera, CameraType } from 'react-native-camera-kit';

// Often enough for the scanner to tell a label that stays in view from one shown again.
const READ_EVERY_MS = 200;

export function Viewfinder({ onCode, isTorchOn, style }) {
  return (
    <Camera
      style={style}
      cameraType={CameraType.Back}
      resizeMode="cover"
      torchMode={isTorchOn ? 'on' : 'off'}
      scanBarcode
      scanThrottleDelay={READ_EVERY_MS}
      onReadCode={({ nativeEvent: { codeStringValue } }) => {
        // Android gives no text for a code that holds raw bytes.
        if (codeStringValue) onCode(codeStringValue);
      }}
    />
  );
}
