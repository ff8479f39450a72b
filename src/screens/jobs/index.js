export const jobsScreens = {};
