import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const device = {
  server: { url: location.origin },
  storage: createAsyncStorage('nameplate'),
};
