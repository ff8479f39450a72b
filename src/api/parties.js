import { api } from './client';

export const addParty = party => api.post('/parties', party);
