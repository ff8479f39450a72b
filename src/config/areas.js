import { MANAGERS } from '@nameplate/common/roles';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Files from 'lucide-react-native/icons/files';
import House from 'lucide-react-native/icons/house';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PackageSearch from 'lucide-react-native/icons/package-search';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Route from 'lucide-react-native/icons/route';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';

export const HOME_AREAS = [
  { label: 'Documents', screen: 'Documents', icon: Files },
  { label: 'Products', screen: 'Products', icon: Refrigerator },
  { label: 'Contacts', screen: 'Contacts', icon: Users },
  { label: 'After-sales', screen: 'Jobs', icon: Wrench },
  { label: 'Subsidy', screen: 'Subsidies', icon: BadgePercent },
  { label: 'Accounts', screen: 'Accounts', icon: Wallet, roles: MANAGERS },
  { label: 'Insights', screen: 'Insights', icon: ChartLine },
  { label: 'Marketing', screen: 'Marketing', icon: Megaphone },
];

export const MENU_AREAS = [
  { label: 'Home', screen: 'Home', icon: House },
  ...HOME_AREAS,
  { label: 'Stock lookup', screen: 'StockLookup', icon: PackageSearch },
  { label: 'Serial trace', screen: 'SerialTrace', icon: Route },
  { label: 'Scan', screen: 'Scanner', icon: ScanBarcode },
  { label: 'AI order', screen: 'OrderEntry', icon: Sparkles },
  { label: 'Call list', screen: 'CallList', icon: PhoneCall },
  { label: 'Outbox', screen: 'Outbox', icon: CloudUpload },
  { label: 'Settings', screen: 'Settings', icon: Settings },
];
