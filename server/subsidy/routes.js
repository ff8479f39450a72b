export const subsidyRoutes = [];
