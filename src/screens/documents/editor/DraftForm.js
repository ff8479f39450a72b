import { DOCUMENT_TYPES, priceFieldOf } from '@nameplate/common/documentTypes';
import { memo, useCallback, useState } from 'react';
import { isCount } from '../../../store/editor/lines';
import { useToggle } from '../../../utils/useToggle';
import { LineList } from '../lines/LineList';
import { DetailsCard } from './DetailsCard';
import { DraftLine } from './DraftLine';
import { HeadingCard } from './HeadingCard';
import { LineSheet } from './LineSheet';
import { LineTools } from './LineTools';
import { Notices } from './Notices';
import { PaymentCard } from './PaymentCard';
import { SerialSheet } from './SerialSheet';
import { TotalsCard } from './TotalsCard';
import { useScrollToRefusal } from './useScrollToRefusal';

function Form({ draft, figures, onScan }) {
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
  const hasLines = draft.lines.length > 0;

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
        tools={<LineTools draft={draft} onScan={onScan} />}
        below={
          <>
            {hasLines && priceFieldOf(draft) && (
              <TotalsCard draft={draft} figures={figures} />
            )}
            {hasLines && DOCUMENT_TYPES[type].paidLabel && (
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
        onScan={onScan}
      />
    </>
  );
}

/** It is not drawn again while the scanner covers it. */
export const DraftForm = memo(Form, (_, next) => next.isScanning);
