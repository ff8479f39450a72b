import { useState } from 'react';
import { api } from '../../api/client';
import { useSave } from '../../api/useSave';
import { useDevice } from '../../store/device';

export function useAddPhoto(owner) {
  const camera = useDevice(device => device.camera);
  const [isDenied, setIsDenied] = useState(false);
  const { mutate, isPending } = useSave(async choose => {
    const photo = await choose();
    return photo && api.upload('/photos', photo, owner);
  });

  async function takeIfAllowed() {
    const isAllowed = await camera.requestPermission();
    setIsDenied(!isAllowed);
    return isAllowed && camera.takePhoto();
  }

  return {
    take: () => mutate(takeIfAllowed),
    pick: () => mutate(camera.pickPhoto),
    isBusy: isPending,
    isDenied,
  };
}
