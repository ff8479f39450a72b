import { ContactsScreen } from './ContactsScreen';
import { OwnedUnitsScreen } from './OwnedUnits';
import { PartyFormScreen } from './PartyFormScreen';
import { PartyScreen } from './PartyScreen';

export const contactsScreens = {
  Contacts: ContactsScreen,
  Party: PartyScreen,
  PartyForm: PartyFormScreen,
  OwnedUnits: OwnedUnitsScreen,
};
