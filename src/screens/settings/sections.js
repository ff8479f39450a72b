import { HEADQUARTERS, MANAGERS, STAFF } from '@nameplate/common/roles';
import Building from 'lucide-react-native/icons/building';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Crown from 'lucide-react-native/icons/crown';
import Lock from 'lucide-react-native/icons/lock';
import Printer from 'lucide-react-native/icons/printer';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';

const SECTIONS = {
  'Your business': [
    {
      screen: 'CompanyForm',
      roles: HEADQUARTERS,
      icon: Building,
      title: 'Company',
      note: 'Currency, time zone, cross-store returns',
    },
    {
      screen: 'Stores',
      roles: HEADQUARTERS,
      icon: Store,
      title: 'Stores',
      note: 'Each has its own stock, cash and profit',
    },
    {
      screen: 'Warehouses',
      roles: MANAGERS,
      icon: Warehouse,
      title: 'Warehouses',
      note: 'Where the goods are kept',
    },
    {
      screen: 'Staff',
      roles: HEADQUARTERS,
      icon: Users,
      title: 'Staff and roles',
      note: 'Invite people and choose what they see',
    },
    {
      screen: 'PrinterTemplate',
      roles: MANAGERS,
      icon: Printer,
      title: 'Printer template',
      note: 'Paper size, header and footer',
    },
    {
      screen: 'Subscription',
      roles: HEADQUARTERS,
      icon: Crown,
      title: 'Subscription',
      note: 'Your plan and AI calls',
    },
  ],
  'Your account': [
    {
      screen: 'Outbox',
      roles: STAFF,
      icon: CloudUpload,
      title: 'Outbox',
      note: 'Drafts, and what waits to post',
    },
    {
      screen: 'PasswordForm',
      roles: STAFF,
      icon: Lock,
      title: 'Change password',
    },
  ],
};

/** The sections of Settings, with only the rows that a role may use. */
export const sectionsFor = role =>
  Object.entries(SECTIONS)
    .map(([heading, rows]) => ({
      heading,
      rows: rows.filter(row => row.roles.includes(role)),
    }))
    .filter(section => section.rows.length > 0);
