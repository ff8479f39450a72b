import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { codesInPhoto } from '../../api/codes';
import { useDevice } from '../../store/device';

async function pickAndDecode() {
  const photo = await useDevice.getState().camera.pickPhoto();
  if (!photo) return [];
  const codes = await codesInPhoto(photo);
  if (codes.length === 0)
    throw new Error('No code found in that photo. Try a closer, sharper one.');
  return codes;
}

/** A photo's only code is read at once. A label often has several, which become `choices`. */
export function usePhotoCodes({ read, report }) {
  const [choices, setChoices] = useState([]);
  const { mutate, isPending } = useMutation({
    mutationFn: pickAndDecode,
    onMutate: () => setChoices([]),
    onSuccess: codes =>
      codes.length === 1 ? read(codes[0]) : setChoices(codes),
    onError: ({ message }) => report({ tone: 'bad', message }),
  });

  function choose(code) {
    setChoices(choices.filter(other => other !== code));
    read(code);
  }

  return { choices, choose, pick: mutate, isBusy: isPending };
}
