// The adapter and its library, over a native module that acts as the library's Android source does.
import { DeviceEventEmitter, NativeModules } from 'react-native';

const emit = (event, value) =>
  DeviceEventEmitter.emit(`RNVoiceKit.${event}`, value);
const native = {
  startListening: jest.fn(() => emit('listening-state-change', true)),
  stopListening: jest.fn(() => emit('listening-state-change', false)),
};
Object.assign(NativeModules, {
  VoiceKit: native,
  VoiceKitEventEmitter: { addListener() {}, removeListeners() {} },
});
const { listen } = jest.requireActual('../../src/device/speech');

const settle = () => jest.runAllTimersAsync();

function fail(message) {
  emit('error', { message });
  emit('listening-state-change', false);
  return settle();
}

function dictate() {
  jest.clearAllMocks();
  const callbacks = { onText: jest.fn(), onEnd: jest.fn() };
  return { ...callbacks, stop: listen({ language: 'zh-CN', ...callbacks }) };
}

test('words are passed on until the stop, which ends it once', async () => {
  const { onText, onEnd, stop } = dictate();
  emit('partial-result', '两台冰箱');
  stop();
  stop();
  await settle();
  emit('partial-result', 'too late');

  expect(onText.mock.calls).toEqual([['两台冰箱']]);
  expect(onEnd.mock.calls).toEqual([[]]);
  expect(native.stopListening).toHaveBeenCalledTimes(1);
});

test('without an on-device model the usual recogniser is tried, and only its failure is reported', async () => {
  const { onEnd } = dictate();
  await fail('No model');
  expect(onEnd).not.toHaveBeenCalled();
  await fail('No network');

  expect(native.startListening.mock.calls).toMatchObject([
    [{ locale: 'zh-CN', useOnDeviceRecognizer: true }],
    [{ locale: 'zh-CN', useOnDeviceRecognizer: false }],
  ]);
  expect(onEnd.mock.calls).toMatchObject([[{ message: 'No network' }]]);
});
