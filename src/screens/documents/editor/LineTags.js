import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import { countOf } from '@nameplate/common/text';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { v4 as uuid } from 'uuid';
import { Chip } from '../../../components/Chips';
import { Pill } from '../../../components/Pill';
import { useEdit } from '../../../store/editor';
import { changeLine } from '../../../store/editor/lines';
import {
  isBundling,
  makeUpSerials,
  removeSerial,
  roomIn,
  takesSerials,
  trackedPartsOf,
} from '../../../store/editor/serials';
import { SerialTags, Tag, TagRow } from '../lines/Tags';

function Serials({ line, field, noun, isOptional, onOpen }) {
  const edit = useEdit();
  const slot = { key: line.key, field };
  const missing = isOptional ? 0 : roomIn(line, field);
  const text = missing > 0 ? `Add ${countOf(missing, noun)}` : `Add ${noun}s`;
  const isComplete = missing <= 0 && line[field].length > 0;
  return (
    <>
      <SerialTags
        serials={line[field]}
        tagOf={serial => ({
          icon: X,
          label: `Remove ${serial}`,
          onPress: () => edit(removeSerial, slot, serial),
        })}
        onShowAll={() => onOpen(slot)}
      />
      <Tag
        {...(isComplete ? { icon: Plus } : { text })}
        label={`${text} to ${line.product.name}`}
        tone={missing > 0 ? 'waiting' : undefined}
        onPress={() => onOpen(slot)}
      />
    </>
  );
}

// The server knows which tracked units are held as faulty.
const mayBeFaulty = (type, product) =>
  type === 'sale_return' ||
  (type === 'purchase_return' && !product.serialTracked);

/** A line's serials, its parts' serials, and its marks. */
export function LineTags({ type, line, lacksCost, onOpen }) {
  const edit = useEdit();
  const { key, product, faulty } = line;
  const isTracked = takesSerials({ type }, product);
  return (
    <TagRow>
      {isTracked && (
        <Serials
          {...{ line, onOpen }}
          field="serials"
          noun="serial"
          isOptional={DOCUMENT_TYPES[type].serialsOptional}
        />
      )}
      {isTracked && type === 'assembly' && roomIn(line, 'serials') > 0 && (
        <Tag
          text="Make up serials"
          tone="neutral"
          onPress={() => edit(makeUpSerials, key, uuid)}
        />
      )}
      {isBundling({ type }) && trackedPartsOf(product).length > 0 && (
        <Serials
          {...{ line, onOpen }}
          field="componentSerials"
          noun="part serial"
          isOptional={type === 'disassembly'}
        />
      )}
      {lacksCost && (
        <Tag
          text="Set the cost"
          tone="waiting"
          onPress={() => onOpen({ key })}
        />
      )}
      {mayBeFaulty(type, product) && (
        <Chip
          label="Faulty"
          isSelected={faulty}
          onPress={() => edit(changeLine, key, { faulty: !faulty })}
        />
      )}
      {type === 'sale' && product.subsidyEligible && <Pill label="Subsidy" />}
    </TagRow>
  );
}
