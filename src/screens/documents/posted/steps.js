// What can be done next with a document. A step has the screen that it `opens`,
// or the question that it `asks` first.
import { isPositive, isZero } from '@nameplate/common/money';
import { isManager } from '@nameplate/common/roles';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Ban from 'lucide-react-native/icons/ban';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';

const DELIVER = { label: 'Deliver', icon: Truck, type: 'sale' };

const FOLLOWERS = {
  purchase: [{ label: 'Return', icon: Undo2, type: 'purchase_return' }],
  sales_preorder: [
    { label: 'Reserve', icon: Bookmark, type: 'pending_outbound' },
    DELIVER,
  ],
  pending_outbound: [DELIVER],
  sale: [
    { label: 'Return', icon: Undo2, type: 'sale_return' },
    { label: 'Exchange', icon: Repeat, type: 'sale_return', isExchange: true },
  ],
  sale_return: [{ label: 'Exchange', icon: Repeat, type: 'sale' }],
  loan_out: [
    { label: 'Take back', icon: Undo2, type: 'loan_return' },
    { label: 'Convert to sale', icon: ShoppingCart, type: 'sale' },
  ],
};

function followingSteps({ id, type, leftQty, deposit }) {
  const hasSomethingLeft =
    type === 'sale_return' ? isPositive(deposit) : leftQty > 0;
  if (!hasSomethingLeft) return [];
  return (FOLLOWERS[type] ?? []).map(({ label, icon, ...start }) => ({
    label,
    icon,
    opens: ['DocumentEditor', { start: { ...start, sourceDocumentId: id } }],
  }));
}

function afterSaleSteps({ id, type, partyId, partyName, claim, lines }) {
  if (type !== 'sale' || !partyId) return [];
  const kept = lines.filter(line => line.leftQty > 0);
  const serials = kept.flatMap(line => line.leftSerials);
  const job = {
    type: 'install',
    saleId: id,
    customer: { id: partyId, name: partyName },
    serial: serials.length === 1 ? serials[0] : undefined,
  };
  const subsidy = claim
    ? ['Subsidy', { id: claim.id }]
    : ['SubsidyForm', { documentId: id }];
  const hasSubsidy = claim || kept.some(line => line.product.subsidyEligible);
  return [
    kept.length > 0 && {
      label: 'Book a job',
      icon: Wrench,
      opens: ['JobForm', job],
    },
    hasSubsidy && { label: 'Subsidy', icon: BadgePercent, opens: subsidy },
  ];
}

function paymentStep({ id, partyId, storeId, due, isOpen }) {
  if (!partyId || isZero(due) || isOpen) return null;
  return {
    label: isPositive(due) ? 'Record payment' : 'Refund credit',
    icon: Wallet,
    opens: ['PaymentForm', { partyId, storeId, documentId: id }],
  };
}

export function stepsOf(document, user) {
  const { id, type, status, storeId, isOpen } = document;
  // The store that receives a transfer can only read it.
  if (!user.storeIds.includes(storeId)) return [];
  if (status === 'draft')
    return [{ label: 'Edit', icon: Pencil, opens: ['DocumentEditor', { id }] }];

  const copy = {
    label: 'Copy',
    icon: Copy,
    opens: ['DocumentEditor', { start: { type, copyOf: id } }],
  };
  if (status === 'voided') return [copy];
  return [
    isManager(user) && paymentStep(document),
    ...followingSteps(document),
    isOpen &&
      type !== 'loan_out' && {
        label: 'Close the rest',
        icon: CircleOff,
        asks: 'close',
      },
    ...afterSaleSteps(document),
    copy,
    isManager(user) && { label: 'Void', icon: Ban, asks: 'void' },
  ].filter(Boolean);
}
