export const orderEntryScreens = {};
