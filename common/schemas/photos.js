import { z } from 'zod';
import { flag, id } from './fields.js';

export const MAX_PHOTOS = 12;

/** The one record that photos belong to. */
export const photoOwner = z
  .object({ jobId: id.optional(), claimId: id.optional() })
  .refine(
    owner => Object.keys(owner).length === 1,
    'Name either a job or a subsidy claim.',
  );

export const photoQuery = z.object({ thumbnail: flag.default(false) });
