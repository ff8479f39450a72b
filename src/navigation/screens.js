import { accountsScreens } from '../screens/accounts';
import { analyticsScreens } from '../screens/analytics';
import { billingScreens } from '../screens/billing';
import { contactsScreens } from '../screens/contacts';
import { documentsScreens } from '../screens/documents';
import { insightScreens } from '../screens/insight';
import { jobsScreens } from '../screens/jobs';
import { marketingScreens } from '../screens/marketing';
import { offlineScreens } from '../screens/offline';
import { orderEntryScreens } from '../screens/orderEntry';
import { printingScreens } from '../screens/printing';
import { productsScreens } from '../screens/products';
import { scannerScreens } from '../screens/scanner';
import { settingsScreens } from '../screens/settings';
import { stockScreens } from '../screens/stock';
import { subsidyScreens } from '../screens/subsidy';
import { HomeScreen } from '../screens/home/HomeScreen';

/** Every screen by its route name. The app opens on the first. */
export const screens = {
  Home: HomeScreen,
  ...accountsScreens,
  ...analyticsScreens,
  ...billingScreens,
  ...contactsScreens,
  ...documentsScreens,
  ...insightScreens,
  ...jobsScreens,
  ...marketingScreens,
  ...offlineScreens,
  ...orderEntryScreens,
  ...printingScreens,
  ...productsScreens,
  ...scannerScreens,
  ...settingsScreens,
  ...stockScreens,
  ...subsidyScreens,
};
