export const contactsScreens = {};
