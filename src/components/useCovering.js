import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

/** For what opens over a screen: it puts the keyboard away, and Android's back button closes it. */
export function useCovering({ isOpen, close }) {
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => listener.remove();
  }, [isOpen, close]);
}
