import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../../store/device';

/** Asks for the camera on arrival. `isAllowed` is null until there is an answer. */
export function useCameraPermission() {
  const camera = useDevice(device => device.camera);
  const [isAllowed, setIsAllowed] = useState(null);
  const ask = useCallback(() => {
    camera.requestPermission().then(setIsAllowed);
  }, [camera]);
  useEffect(ask, [ask]);
  return { isAllowed, ask };
}
