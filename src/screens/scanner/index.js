export const scannerScreens = {};
