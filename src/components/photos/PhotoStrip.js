import { MAX_PHOTOS } from '@nameplate/common/schemas/photos';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useRecord } from '../../api/queries';
import { useDevice } from '../../store/device';
import { colors, radius } from '../../theme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';
import { useAddPhoto } from './useAddPhoto';

function AddButtons({ take, pick, isBusy, isDenied }) {
  const links = useDevice(device => device.links);
  const button = { kind: 'soft', fill: true, disabled: isBusy };
  return (
    <>
      {isDenied && (
        <Banner icon={CameraOff} onPress={() => links.openSettings()}>
          The camera is not allowed. Choose a photo instead, or tap here to
          allow it in the phone’s settings.
        </Banner>
      )}
      <Row>
        <Button {...button} icon={Camera} label="Take photo" onPress={take} />
        <Button {...button} icon={Images} label="Choose photo" onPress={pick} />
      </Row>
    </>
  );
}

/** A card with the photos of an `owner`, which is `{ jobId }` or `{ claimId }`. */
export function PhotoStrip({ owner, hint, isReadOnly }) {
  const query = useRecord('/photos', owner);
  const adding = useAddPhoto(owner);
  const [shownId, setShownId] = useState(null);
  const photos = query.data?.items ?? [];
  const shown = photos.findIndex(photo => photo.id === shownId);
  const isWaiting = query.isPending || adding.isBusy;
  const isEmpty = photos.length === 0 && !isWaiting;
  if (isReadOnly && query.isSuccess && isEmpty) return null;

  return (
    <Card title="Photos">
      {isEmpty ? (
        <Text variant="note">{query.error?.message ?? hint}</Text>
      ) : (
        <Row wrap>
          {photos.map(({ id }, index) => (
            <Touchable
              key={id}
              label={`Photo ${index + 1}`}
              onPress={() => setShownId(id)}
              style={styles.tile}
            >
              <Photo id={id} thumbnail />
            </Touchable>
          ))}
          {isWaiting && (
            <ActivityIndicator
              aria-label="Loading"
              color={colors.slate}
              style={styles.tile}
            />
          )}
        </Row>
      )}
      {!isReadOnly && photos.length < MAX_PHOTOS && <AddButtons {...adding} />}
      {shown >= 0 && (
        <PhotoViewer
          photos={photos}
          index={shown}
          canRemove={!isReadOnly}
          onShow={setShownId}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 70,
    height: 70,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
});
