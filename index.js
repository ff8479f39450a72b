// First, because uuid needs it and Hermes has no crypto of its own.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { device } from './src/device';

function Nameplate() {
  return <App device={device} />;
}

AppRegistry.registerComponent(name, () => Nameplate);
