import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { api } from '../../api/client';
import { useSave } from '../../api/useSave';
import { colors, space } from '../../theme';
import { useFormat } from '../../utils/useFormat';
import { useToggle } from '../../utils/useToggle';
import { ButtonPair } from '../ButtonPair';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Photo } from './Photo';

/** One of `photos`, on the whole screen. `onShow` is given another's id, or null to close. */
export function PhotoViewer({ photos, index, canRemove, onShow }) {
  const { top, bottom } = useSafeAreaInsets();
  const format = useFormat();
  const removing = useToggle();
  const photo = photos[index];
  const title = `Photo ${index + 1} of ${photos.length}`;
  const close = () => onShow(null);
  const remove = useSave(() => api.delete(`/photos/${photo.id}`), {
    done: 'Photo removed',
    onSuccess: close,
    onError: close,
  });
  const stepTo = other => ({
    color: colors.white,
    disabled: !other || removing.isOpen,
    onPress: () => onShow(other.id),
  });

  return (
    <Modal statusBarTranslucent aria-label={title} onRequestClose={close}>
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <Row style={styles.bar}>
          <IconButton
            icon={X}
            label="Close"
            color={colors.white}
            onPress={close}
          />
          <Text variant="heading" color={colors.white} fill>
            {title}
          </Text>
          {canRemove && (
            <IconButton
              icon={Trash}
              label="Remove photo"
              color={colors.white}
              onPress={removing.open}
            />
          )}
        </Row>
        <Photo id={photo.id} label={title} />
        <Row style={styles.bar}>
          <IconButton
            icon={ChevronLeft}
            label="Previous photo"
            {...stepTo(photos[index - 1])}
          />
          <Text color={colors.white} align="center" fill>
            Added {format.dateTime(photo.createdAt)}
          </Text>
          <IconButton
            icon={ChevronRight}
            label="Next photo"
            {...stepTo(photos[index + 1])}
          />
        </Row>
        {removing.isOpen && (
          <Card title="Remove this photo for good?" style={styles.question}>
            <ButtonPair
              secondary={{ label: 'Keep it', onPress: removing.close }}
              primary={{
                label: 'Remove',
                isBusy: remove.isPending,
                onPress: remove.mutate,
              }}
            />
          </Card>
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.text },
  question: { margin: space.md },
  bar: { padding: space.xs },
});
