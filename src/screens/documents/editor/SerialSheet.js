import { countOf } from '@nameplate/common/text';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { TextBox } from '../../../components/forms/TextBox';
import { useEdit } from '../../../store/editor';
import { changeLine, isCount } from '../../../store/editor/lines';
import {
  addSerials,
  roomIn,
  splitSerials,
} from '../../../store/editor/serials';
import { space } from '../../../theme';
import { useSearch } from '../../../utils/useSearch';
import { EditorSheet } from './EditorSheet';
import { SerialChecklist } from './SerialChecklist';

function tallyOf(draft, line, field) {
  const listed = line[field].length;
  const room = roomIn(line, field);
  if (isCount(draft)) return `${listed} counted`;
  return room > 0 ? `${listed} of ${listed + room} listed` : `${listed} listed`;
}

function SerialEntry({ toggle, draft, line, field, onScan }) {
  const edit = useEdit();
  const { q, box } = useSearch();
  const typed = splitSerials(box.value);

  function addTyped() {
    edit(addSerials, { key: line.key, field }, typed);
    box.onChangeText('');
  }

  // However the sheet is closed, what was typed goes onto the line.
  const keepTyped = useEffectEvent(addTyped);
  useEffect(() => {
    if (!toggle.isOpen) return undefined;
    return () => keepTyped();
  }, [toggle.isOpen]);

  function scan() {
    toggle.close();
    edit(changeLine, line.key, {});
    onScan();
  }

  return (
    <>
      <Column gap="sm" style={styles.tools}>
        <TextBox
          label="Type or paste serials"
          placeholder="One a line, or with commas between"
          multiline
          autoCapitalize="characters"
          autoCorrect={false}
          style={styles.entry}
          {...box}
        />
        <Row>
          <Button
            fill
            kind="soft"
            icon={ScanBarcode}
            label="Scan"
            onPress={scan}
          />
          <Button
            fill
            kind="soft"
            icon={Plus}
            label={
              typed.length > 1
                ? `Add ${countOf(typed.length, 'serial')}`
                : 'Add'
            }
            disabled={typed.length === 0}
            onPress={addTyped}
          />
        </Row>
      </Column>
      <SerialChecklist
        {...{ draft, line, field }}
        q={typed.length === 1 && q === typed[0] ? q : undefined}
        tally={tallyOf(draft, line, field)}
        onTick={() => typed.length === 1 && box.onChangeText('')}
      />
    </>
  );
}

/** A line's serials: typed, pasted, scanned or ticked. One typed serial also narrows the list. */
export function SerialSheet(props) {
  const { toggle, line, field } = props;
  const title = field === 'serials' ? 'Serials' : 'Part serials';
  return (
    <EditorSheet
      tall
      toggle={toggle}
      title={`${title} of ${line?.product.name}`}
      buttons={{ primary: { label: 'Done', onPress: toggle.close } }}
    >
      {line && field && <SerialEntry {...props} />}
    </EditorSheet>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: space.lg },
  entry: { maxHeight: 88, paddingVertical: space.md },
});
