import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '../../store/device';
import { showError } from '../../utils/toast';

/** Adds what is said to the proposal's input. It stops listening when it is no longer `isShown`. */
export function useDictation({ proposal, language, isShown, onDenied }) {
  const speech = useDevice(device => device.speech);
  const [isListening, setIsListening] = useState(false);

  const listen = useEffectEvent(() => {
    let hasEnded = false;
    const stop = speech.listen({
      language,
      onText: text => proposal.setInput(`${proposal.input}\n${text}`.trim()),
      onEnd(error) {
        hasEnded = true;
        setIsListening(false);
        if (error)
          showError('Nothing could be heard. Try again, or type the order.');
      },
    });
    return () => hasEnded || stop();
  });
  useEffect(
    () => (isListening && isShown ? listen() : undefined),
    [isListening, isShown],
  );

  async function start() {
    if (await speech.requestPermission()) setIsListening(true);
    else onDenied();
  }

  return {
    isListening,
    toggle: isListening ? () => setIsListening(false) : start,
  };
}
