import { randomUUID } from 'node:crypto';
import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../../src/App';
import { createServer } from './server';

// What native code would measure.
const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Waits for a text, and answers each place that shows it. */
export const see = text => screen.findAllByText(text);

export async function tap(name) {
  const buttons = await screen.findAllByRole('button', {
    name,
    disabled: false,
  });
  await act(async () => void fireEvent.press(buttons.at(-1)));
}

export async function fill(label, text) {
  const box = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(box, text));
}

/** Moves Jest's clock on. */
export const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));

/** The whole app at Sign-in, on a phone with no billing. Answers its server. */
export function openApp(options) {
  const server = createServer(options);
  const device = {
    server: { url: 'http://localhost', adapter: server.adapter },
    storage: createAsyncStorage(randomUUID()),
    network: { subscribe: () => () => {}, openSocket: () => ({ close() {} }) },
  };
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App device={device} />
    </SafeAreaProvider>,
  );
  return server;
}

export async function signIn({ records: { me, password } }) {
  await fill('Phone number or e-mail', me.user.authUserId);
  await fill('Password', password);
  await tap('Sign in');
}

/** Home, in a company that sells Fridge X. */
export async function openHome(options) {
  const server = openApp(options);
  server.records.products.save({
    name: 'Fridge X',
    price: '2999.00',
    status: 'active',
  });
  await signIn(server);
  await see('Low stock');
  return server;
}

/** From Home. */
export async function pasteOrder() {
  await tap('AI order');
  await fill('Order message', '2 Fridge X, 1 washer zz');
  await tap('Find products');
}
