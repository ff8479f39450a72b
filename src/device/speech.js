import { VoiceEvent, VoiceKit, VoiceMode } from 'react-native-voicekit';

// Long enough to think of the next product.
const PAUSE_MS = 3000;

/** Listens until a pause or a stop. */
function hear(options, onText) {
  let handlers;
  return new Promise((resolve, reject) => {
    let failure;
    handlers = Object.entries({
      [VoiceEvent.PartialResult]: onText,
      [VoiceEvent.Error]: error => (failure = error),
      [VoiceEvent.ListeningStateChange](isListening) {
        if (isListening) return;
        if (failure) reject(failure);
        else resolve();
      },
    });
    handlers.forEach(handler => VoiceKit.addListener(...handler));
    VoiceKit.startListening({
      mode: VoiceMode.ContinuousAndStop,
      silenceTimeoutMs: PAUSE_MS,
      ...options,
    }).catch(reject);
  }).finally(() =>
    handlers.forEach(handler => VoiceKit.removeListener(...handler)),
  );
}

/**
 * Tries the on-device model first. Asking the library whether there is one would
 * crash an Android phone that has no on-device recogniser.
 */
export function listen({ language: locale, onText, onEnd }) {
  let isOver = false;
  hear({ locale, useOnDeviceRecognizer: true }, onText)
    .catch(() => isOver || hear({ locale }, onText))
    .finally(() => (isOver = true))
    .then(() => onEnd(), onEnd);
  return () => {
    if (!isOver) VoiceKit.stopListening();
    isOver = true;
  };
}
