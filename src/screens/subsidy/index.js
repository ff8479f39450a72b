export const subsidyScreens = {};
