export const orderEntryRoutes = [];
