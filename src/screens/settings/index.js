import { CompanyFormScreen } from './CompanyFormScreen';
import { InviteFormScreen } from './InviteFormScreen';
import { PasswordFormScreen } from './PasswordFormScreen';
import { SettingsScreen } from './SettingsScreen';
import { StaffFormScreen } from './StaffFormScreen';
import { StaffScreen } from './StaffScreen';
import { StoreFormScreen } from './StoreFormScreen';
import { StoresScreen } from './StoresScreen';
import { WarehouseFormScreen } from './WarehouseFormScreen';
import { WarehousesScreen } from './WarehousesScreen';

export const settingsScreens = {
  Settings: SettingsScreen,
  PasswordForm: PasswordFormScreen,
  CompanyForm: CompanyFormScreen,
  Stores: StoresScreen,
  StoreForm: StoreFormScreen,
  Warehouses: WarehousesScreen,
  WarehouseForm: WarehouseFormScreen,
  Staff: StaffScreen,
  StaffForm: StaffFormScreen,
  InviteForm: InviteFormScreen,
};
