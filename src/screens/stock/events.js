import { dotted } from '@nameplate/common/prose';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import Boxes from 'lucide-react-native/icons/boxes';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Handshake from 'lucide-react-native/icons/handshake';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Plug from 'lucide-react-native/icons/plug';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Trash from 'lucide-react-native/icons/trash';
import Truck from 'lucide-react-native/icons/truck';
import Undo from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';

// `party` is the word that joins the title to the customer or supplier, where they are shown.
const KINDS = {
  purchase: { icon: Truck, title: 'Bought', party: 'from' },
  purchase_return: { icon: Undo, title: 'Sent back', party: 'to' },
  pending_outbound: { icon: Bookmark, title: 'Reserved', party: 'for' },
  released: { icon: BookmarkX, title: 'Reservation released' },
  sale: { icon: ShoppingCart, title: 'Sold', party: 'to' },
  sale_return: { icon: Undo, title: 'Returned', party: 'by' },
  loan_out: { icon: Handshake, title: 'Lent', party: 'to' },
  loan_return: { icon: Undo, title: 'Loan returned', party: 'by' },
  transfer: { icon: ArrowLeftRight, title: 'Moved' },
  found: { icon: ClipboardCheck, title: 'Counted in' },
  missing: { icon: ClipboardX, title: 'Missing at a count' },
  assembly: { icon: Boxes, title: 'Assembled' },
  disassembly: { icon: PackageOpen, title: 'Taken apart' },
  void: { icon: Ban, title: 'Document voided' },
  restocked: { icon: PackageCheck, title: 'Put back on sale' },
  scrapped: { icon: Trash, title: 'Scrapped' },
  corrected: { icon: Pencil, title: 'Serial corrected' },
  install: { icon: Plug, title: 'Installation', done: 'Installed' },
  repair: { icon: Wrench, title: 'Repair', done: 'Repaired' },
};

const UNFINISHED_JOBS = {
  requested: 'requested',
  scheduled: 'booked',
  in_progress: 'under way',
  cancelled: 'cancelled',
};

function titleOf({
  kind,
  jobStatus,
  partyName,
  storeName,
  toStoreName,
  toWarehouseName,
}) {
  const { title, party, done } = KINDS[kind];
  if (jobStatus === 'done') return done;
  if (jobStatus) return `${title} ${UNFINISHED_JOBS[jobStatus]}`;
  if (kind === 'transfer' && toStoreName)
    return toStoreName === storeName
      ? `Moved to ${toWarehouseName}`
      : `${storeName} to ${toStoreName}`;
  return party && partyName ? `${title} ${party} ${partyName}` : title;
}

function linkOf({ jobId, documentId }) {
  if (jobId) return ['Job', { id: jobId }];
  return documentId ? ['Document', { id: documentId }] : undefined;
}

/** How an event of a trace is told, and the screen that it leads to. */
export const describeEvent = event => ({
  icon: KINDS[event.kind].icon,
  title: titleOf(event),
  detail: dotted(
    event.storeName,
    event.documentNumber,
    event.jobNumber,
    event.note,
  ),
  link: linkOf(event),
});
