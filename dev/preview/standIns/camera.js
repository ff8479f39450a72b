import { useEffect } from 'react';
import { View } from 'react-native';
import { TypedLine } from '../TypedLine';
import { createFeed } from './feed';
import { requestPermission } from './switches';

export const scans = createFeed();

function Viewfinder({ onCode, isTorchOn, style }) {
  useEffect(() => scans.listen(onCode), [onCode]);
  return (
    <View style={style}>
      <div className="viewfinder" data-torch={isTorchOn}>
        <TypedLine label="Code in view" onEnter={scans.send} />
      </div>
    </View>
  );
}

const choosePhoto = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {
      type: 'file',
      accept: 'image/jpeg,image/png,image/webp',
      oncancel: () => resolve(null),
      onchange() {
        const [file] = input.files;
        resolve({ uri: URL.createObjectURL(file), file });
      },
    }).click();
  });

export const camera = {
  requestPermission,
  Viewfinder,
  takePhoto: choosePhoto,
  pickPhoto: choosePhoto,
};
