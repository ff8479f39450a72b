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

const panel = document.getElementById('panel');
createRoot(panel).render(<Panel />);

// An open modal would pull the focus back out of the panel.
addEventListener(
  'focus',
  event => event.composedPath().includes(panel) && event.stopPropagation(),
  { capture: true },
);
