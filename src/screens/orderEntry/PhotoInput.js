import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import ScanText from 'lucide-react-native/icons/scan-text';
import { Image, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDevice } from '../../store/device';
import { colors, radius } from '../../theme';
import { showError } from '../../utils/toast';

function ChosenPhoto({ proposal: { input, text, isReading }, onEditText }) {
  return (
    <Row gap="md">
      <Image
        alt="The order"
        source={{ uri: input.uri }}
        resizeMode="contain"
        style={styles.photo}
      />
      <Column fill>
        {text ? (
          <Touchable label="Edit as text" onPress={() => onEditText(text)}>
            <Text variant="caption" numberOfLines={4}>
              {text}
            </Text>
            <Text variant="strong" color={colors.navy}>
              Edit as text ›
            </Text>
          </Touchable>
        ) : (
          <Text variant="note">
            {isReading ? 'Reading the photo…' : 'This photo has not been read.'}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function PhotoInput({ proposal, onDenied, onEditText }) {
  const camera = useDevice(device => device.camera);

  function read(photo) {
    if (!photo) return;
    proposal.clear();
    proposal.setInput(photo);
    proposal.read(photo);
  }
  const takeIfAllowed = async () =>
    (await camera.requestPermission()) ? camera.takePhoto() : onDenied();
  const sourcedBy = choose => ({
    kind: 'soft',
    fill: true,
    disabled: proposal.isReading,
    onPress: () => choose().then(read, error => showError(error.message)),
  });

  return (
    <Card>
      {proposal.input ? (
        <ChosenPhoto proposal={proposal} onEditText={onEditText} />
      ) : (
        <ListRow
          icon={ScanText}
          title="Photograph the order"
          note="A printed or handwritten list, a chat screenshot or a rating plate."
        />
      )}
      <Row>
        <Button
          label="Take photo"
          icon={Camera}
          {...sourcedBy(takeIfAllowed)}
        />
        <Button
          label="Choose photo"
          icon={Images}
          {...sourcedBy(camera.pickPhoto)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: 104,
    height: 88,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
});
