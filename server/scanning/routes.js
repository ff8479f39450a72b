export const scanningRoutes = [];
