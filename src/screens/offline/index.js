export const offlineScreens = {};
