export const printingScreens = {};
