import { useNavigation } from '@react-navigation/native';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import Wrench from 'lucide-react-native/icons/wrench';

const CAUSES = {
  document: { screen: 'Document', icon: FileText },
  voucher: { screen: 'Voucher', icon: ReceiptText },
  job: { screen: 'Job', icon: Wrench },
  claim: { screen: 'Subsidy', icon: BadgePercent },
};

export const iconOf = cause => (cause ? CAUSES[cause.type].icon : Store);

/** Gives the `onPress` that opens the record behind an entry, unless that is another store's. */
export function useCauseLink() {
  const { push } = useNavigation();
  return cause =>
    cause ? () => push(CAUSES[cause.type].screen, { id: cause.id }) : undefined;
}
