export const accountsScreens = {};
