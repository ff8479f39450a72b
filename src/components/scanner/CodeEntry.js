import { MAX_CODE_LENGTH } from '@nameplate/common/schemas/scanning';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import ImageIcon from 'lucide-react-native/icons/image';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Input } from '../Input';
import { Row } from '../Layout';
import { fieldStyles } from '../forms/FieldFrame';

/**
 * Holds the focus, so that a keyboard-style scanner types into it, but raises the
 * phone's keyboard only once it is tapped. It keeps its own text, because such a
 * scanner types faster than a screen redraws.
 */
export function CodeEntry({ onCode, photo }) {
  const input = useRef(null);
  const typed = useRef('');
  const [wasTapped, setWasTapped] = useState(false);

  function submit() {
    onCode(typed.current);
    typed.current = '';
    input.current.clear();
    input.current.focus();
  }

  return (
    <Row align="stretch">
      <Row fill style={[fieldStyles.box, styles.box]}>
        <Input
          ref={input}
          label="Type a code"
          placeholder="Type a code"
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="go"
          maxLength={MAX_CODE_LENGTH}
          blurOnSubmit={false}
          showSoftInputOnFocus={wasTapped}
          onPressIn={() => setWasTapped(true)}
          onChangeText={text => (typed.current = text)}
          onSubmitEditing={submit}
        />
        <IconButton
          icon={CornerDownLeft}
          iconSize={20}
          label="Enter code"
          onPress={submit}
        />
      </Row>
      <Button
        kind="soft"
        icon={ImageIcon}
        label="Photo"
        isBusy={photo.isBusy}
        onPress={photo.pick}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 0 },
});
