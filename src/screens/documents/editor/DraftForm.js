import { DOCUMENT_TYPES, priceFieldOf } from '@nameplate/common/documentTypes';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useEditor } from '../../../store/editor';
import { isCount } from '../../../store/editor/lines';
import { useToggle } from '../../../utils/useToggle';
import { LineList } from '../lines/LineList';
import { DetailsCard } from './DetailsCard';
import { DraftLine } from './DraftLine';
import { DraftScanner } from './DraftScanner';
import { HeadingCard } from './HeadingCard';
import { LineSheet } from './LineSheet';
import { LineTools } from './LineTools';
import { Notices } from './Notices';
import { PaymentCard } from './PaymentCard';
import { SerialSheet } from './SerialSheet';
import { TotalsCard } from './TotalsCard';

const FIELDS_BELOW = [
  'discount',
  'paid',
  'accountId',
  'refund',
  'subsidyAmount',
];

/** Props for the list that bring whatever the server refused into view. */
function useScrollToRefusal() {
  const ref = useRef(null);
  const refusal = useEditor(editor => editor.refusal);
  useEffect(() => {
    if (!refusal) return;
    if (refusal.line)
      ref.current.scrollToIndex({ index: refusal.line - 1, viewPosition: 0.4 });
    else if (FIELDS_BELOW.includes(refusal.field)) ref.current.scrollToEnd();
    else ref.current.scrollToOffset({ offset: 0 });
  }, [refusal]);
  return {
    ref,
    onScrollToIndexFailed: ({ index, averageItemLength }) =>
      ref.current.scrollToOffset({ offset: index * averageItemLength }),
  };
}

export function DraftForm({ draft, figures }) {
  const scanning = useToggle();
  const { open: openSheet, ...sheet } = useToggle();
  // The line whose sheet was last opened, and for its serials, which `field` of it.
  const [slot, setSlot] = useState({});
  const openSlot = useCallback(
    chosen => {
      setSlot(chosen);
      openSheet();
    },
    [openSheet],
  );
  const line = figures.lines.find(({ key }) => key === slot.key);
  const { type, isOpening, warehouseId } = draft;

  return (
    <>
      <LineList
        {...useScrollToRefusal()}
        lines={draft.lines}
        column={isCount(draft) ? 'Counted' : 'Quantity'}
        above={
          <>
            <Notices draft={draft} />
            <HeadingCard draft={draft} partyName={figures.partyName} />
          </>
        }
        tools={<LineTools draft={draft} onScan={scanning.open} />}
        below={
          <>
            {priceFieldOf(draft) && (
              <TotalsCard draft={draft} figures={figures} />
            )}
            {DOCUMENT_TYPES[type].paidLabel && (
              <PaymentCard draft={draft} figures={figures} />
            )}
            <DetailsCard type={type} />
          </>
        }
      >
        {(item, index) => (
          <DraftLine
            {...{ type, isOpening, warehouseId }}
            line={item}
            seq={index + 1}
            unitPrice={figures.lines[index].unitPrice}
            discount={figures.lines[index].discount}
            source={draft.sources[0]}
            onOpen={openSlot}
          />
        )}
      </LineList>
      <LineSheet
        toggle={{ ...sheet, isOpen: sheet.isOpen && !slot.field }}
        draft={draft}
        line={line}
      />
      <SerialSheet
        toggle={{ ...sheet, isOpen: sheet.isOpen && Boolean(slot.field) }}
        draft={draft}
        line={line}
        field={slot.field}
        onScan={scanning.open}
      />
      <DraftScanner toggle={scanning} draft={draft} total={figures.total} />
    </>
  );
}
