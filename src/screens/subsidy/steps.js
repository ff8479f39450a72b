// How each step of a claim is offered (`label`), explained (`effect`) and remembered (`done`).
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Eraser from 'lucide-react-native/icons/eraser';
import FileX from 'lucide-react-native/icons/file-x';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';

export const STEP_WORDS = {
  submit: {
    icon: Send,
    label: 'Submit',
    done: 'Submitted',
    effect: amount => `You have applied to the scheme for ${amount}.`,
  },
  approve: {
    icon: BadgeCheck,
    tone: 'good',
    label: 'Approve',
    done: 'Approved',
    effect: amount => `The scheme has agreed to pay ${amount}.`,
  },
  settle: {
    icon: Landmark,
    tone: 'good',
    label: 'Settle',
    done: 'Settled',
    effect: amount =>
      `The scheme has paid. This writes a receipt of ${amount}.`,
  },
  reject: {
    icon: BadgeX,
    tone: 'bad',
    label: 'Reject',
    done: 'Rejected',
    effect: amount =>
      `The scheme will not pay ${amount}. You can then resubmit, bill the customer or write it off.`,
  },
  bill: {
    icon: ReceiptText,
    tone: 'waiting',
    label: 'Bill customer',
    done: 'Billed to the customer',
    effect: amount =>
      `${amount} is added to what the customer owes on this sale.`,
  },
  'write-off': {
    icon: Eraser,
    tone: 'waiting',
    label: 'Write off',
    done: 'Written off',
    effect: amount => `The store bears ${amount} as an expense.`,
  },
  withdraw: {
    icon: FileX,
    tone: 'bad',
    label: 'Withdraw',
    done: 'Withdrawn',
    effect: amount =>
      `The claim ends, and the customer bears the ${amount} again. The sale can take a new claim.`,
  },
};

export const stepLabel = (action, { stage }) =>
  action === 'submit' && stage === 'rejected'
    ? 'Resubmit'
    : STEP_WORDS[action].label;
