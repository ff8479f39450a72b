import { codeKey } from '@nameplate/common/text';
import Barcode from 'lucide-react-native/icons/barcode';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceChips } from '../../../components/Chips';
import { PagedList } from '../../../components/PagedList';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { fieldStyles } from '../../../components/forms/FieldFrame';
import { useEdit } from '../../../store/editor';
import {
  addSerials,
  removeSerial,
  trackedPartsOf,
} from '../../../store/editor/serials';
import { colors } from '../../../theme';
import { useOfferedSerials } from './useOfferedSerials';

function Choice({ serial, isTicked, onPress }) {
  const Box = isTicked ? SquareCheck : Square;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      label={serial}
      onPress={onPress}
      style={[fieldStyles.box, isTicked ? styles.ticked : styles.unticked]}
    >
      <Box size={20} color={isTicked ? colors.navy : colors.slate} />
      <Text variant={isTicked ? 'strong' : 'body'} fill>
        {serial}
      </Text>
    </Touchable>
  );
}

/** Those on the line that are not on offer, newest first, and then all that are. */
function choicesOf(listed, offered) {
  const listedKeys = new Set(listed.map(codeKey));
  const offeredKeys = new Set(offered.map(codeKey));
  const others = listed.filter(serial => !offeredKeys.has(codeKey(serial)));
  return [...others.reverse(), ...offered].map(serial => ({
    serial,
    isTicked: listedKeys.has(codeKey(serial)),
  }));
}

export function SerialChecklist({ draft, line, field, q, tally, onTick }) {
  const edit = useEdit();
  const parts = field === 'serials' ? [] : trackedPartsOf(line.product);
  const [productId, setProductId] = useState((parts[0] ?? line).productId);
  const offered = useOfferedSerials({ draft, field, productId, q });
  const choices = choicesOf(line[field], offered.data);

  function tick({ serial, isTicked }) {
    const slot = { key: line.key, field };
    if (isTicked) edit(removeSerial, slot, serial);
    else edit(addSerials, slot, [serial]);
    onTick();
  }

  return (
    <PagedList
      query={{ ...offered, data: offered.isLoading ? undefined : choices }}
      keyOf={choice => choice.serial}
      header={
        <>
          <Text variant="strong">{tally}</Text>
          {parts.length > 1 && draft.type === 'assembly' && (
            <ChoiceChips
              options={parts.map(part => ({
                value: part.productId,
                label: part.name,
              }))}
              value={productId}
              onChange={setProductId}
            />
          )}
          {parts.length > 0 && draft.type === 'disassembly' && (
            <Text variant="caption">
              Only for a set that was bought whole. List them in this order:{' '}
              {parts.map(part => part.name).join(', then ')}.
            </Text>
          )}
        </>
      }
      empty={{
        icon: Barcode,
        title: 'None to tick',
        message: 'Type, paste or scan serials above.',
      }}
    >
      {choice => <Choice {...choice} onPress={() => tick(choice)} />}
    </PagedList>
  );
}

const styles = StyleSheet.create({
  ticked: { borderColor: colors.navy, backgroundColor: colors.mint },
  unticked: { borderColor: colors.line },
});
