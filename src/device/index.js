/* global SERVER_URL -- written in by babel.config.cjs */
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import { Viewfinder } from './Viewfinder';
import { network } from './network';
import { requestCamera, requestSpeech } from './permissions';
import { pickPhoto, takePhoto } from './photos';
import { share } from './share';
import { listen } from './speech';

/** What a phone can do. docs/phone.md describes each part. */
export const device = {
  server: { url: SERVER_URL },
  storage: createAsyncStorage('nameplate'),
  network,
  camera: {
    requestPermission: requestCamera,
    Viewfinder,
    takePhoto,
    pickPhoto,
  },
  speech: { requestPermission: requestSpeech, listen },
  share,
  clipboard: { copy: async text => Clipboard.setString(text) },
  links: {
    call: phone => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`),
    openSettings: () => Linking.openSettings(),
  },
};
