import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

const LONGEST_SIDE = 2400;

// The server reads no HEIC. With these the picker hands it over as JPEG on both platforms.
const OPTIONS = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  quality: 0.8,
  maxWidth: LONGEST_SIDE,
  maxHeight: LONGEST_SIDE,
};

const PROBLEMS = {
  camera_unavailable: 'This phone has no camera to use.',
  permission: 'Allow Nameplate to use the camera in the phone’s settings.',
  others: 'That photo could not be opened. Try again.',
};

async function photoFrom(launch) {
  const { didCancel, errorCode, assets } = await launch(OPTIONS);
  if (errorCode) throw new Error(PROBLEMS[errorCode]);
  if (didCancel) return null;
  const [{ uri, type, fileName }] = assets;
  return { uri, file: { uri, type, name: fileName } };
}

export const takePhoto = () => photoFrom(launchCamera);
export const pickPhoto = () => photoFrom(launchImageLibrary);
