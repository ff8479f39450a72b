export const photoRoutes = [];
