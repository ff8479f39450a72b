import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { App } from '../../src/App';
import { device } from './standIns/device';

// The bottom sheet calls this by its React Native name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

createRoot(document.getElementById('phone')).render(<App device={device} />);
