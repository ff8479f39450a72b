import { SubsidiesScreen } from './SubsidiesScreen';
import { SubsidyFormScreen } from './SubsidyFormScreen';
import { SubsidyScreen } from './SubsidyScreen';

export const subsidyScreens = {
  Subsidies: SubsidiesScreen,
  Subsidy: SubsidyScreen,
  SubsidyForm: SubsidyFormScreen,
};
