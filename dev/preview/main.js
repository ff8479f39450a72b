import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { App } from '../../src/App';
import { Panel } from './panel/Panel';
import { scans } from './standIns/camera';
import { device } from './standIns/device';
import { Microphone, transcripts } from './standIns/speech';
import { useSwitches } from './standIns/switches';

// The bottom sheet calls this by its React Native name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// What the dev panel does by hand, journeys do through this.
window.standIns = {
  scan: scans.send,
  say: transcripts.send,
  set: useSwitches.setState,
};

createRoot(document.getElementById('phone')).render(
  <>
    <App device={device} />
    <Microphone />
  </>,
);
createRoot(document.getElementById('panel')).render(<Panel />);
