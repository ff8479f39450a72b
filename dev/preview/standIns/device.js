import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { billing } from './billing';
import { camera } from './camera';
import { adapter, network } from './network';
import { clipboard, share } from './share';
import { speech } from './speech';
import { useSwitches } from './switches';

export const device = {
  server: { url: location.origin, adapter },
  storage: createAsyncStorage('nameplate'),
  network,
  camera,
  speech,
  share,
  clipboard,
  billing,
  links: {
    call: async phone => location.assign(`tel:${phone}`),
    // As if the user had gone to the phone's settings and allowed it.
    openSettings: async () => useSwitches.setState({ deniesPermission: false }),
  },
};
