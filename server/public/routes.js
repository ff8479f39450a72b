export const publicPages = [];
