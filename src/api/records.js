import { api } from './client';

/** Changes the `existing` record under a path, or adds one if there is none. */
export const saveRecord = (path, existing, values) =>
  existing
    ? api.patch(`${path}/${existing.id}`, values)
    : api.post(path, values);
