import { Platform } from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  requestMultiple,
} from 'react-native-permissions';

const { ANDROID, IOS } = PERMISSIONS;

async function requestAll(byPlatform) {
  const results = await requestMultiple(Platform.select(byPlatform));
  return Object.values(results).every(result => result === RESULTS.GRANTED);
}

export const requestCamera = () =>
  requestAll({ android: [ANDROID.CAMERA], ios: [IOS.CAMERA] });

export const requestSpeech = () =>
  requestAll({
    android: [ANDROID.RECORD_AUDIO],
    ios: [IOS.MICROPHONE, IOS.SPEECH_RECOGNITION],
  });
