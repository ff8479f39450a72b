import { api } from './client';

/** Answers `{ unit, product, document }`, each null unless the code stands for one. */
export const resolveCode = code => api.get('/codes', { code });

export const codesInPhoto = async photo =>
  (await api.upload('/codes/photo', photo)).codes;
