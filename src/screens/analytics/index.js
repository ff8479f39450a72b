export const analyticsScreens = {};
