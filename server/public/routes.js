import { storeQuery } from '@nameplate/common/schemas/fields';
import { z } from 'zod';
import { PUBLIC } from '../http/access.js';
import { ASSETS, sendAsset } from './assets.js';
import { FORM_PAGE, PAGE } from './pages.js';
import { showRatingPage, takeRating } from './ratingPage.js';
import { showRepairPage, takeRepairRequest } from './repairPage.js';

const byStore = storeQuery.required();
const byToken = z.object({ token: z.hex().length(32) });

export const publicPages = [
  {
    ...PAGE,
    route: 'GET /repair/:storeId',
    summary: "A store's repair request page",
    params: byStore,
    handle: showRepairPage,
  },
  {
    ...FORM_PAGE,
    route: 'POST /repair/:storeId',
    summary: 'Request a repair',
    params: byStore,
    handle: takeRepairRequest,
  },
  {
    ...PAGE,
    route: 'GET /rating/:token',
    summary: "A completed job's rating page",
    params: byToken,
    handle: showRatingPage,
  },
  {
    ...FORM_PAGE,
    route: 'POST /rating/:token',
    summary: 'Rate a job, once',
    params: byToken,
    handle: takeRating,
  },
  ...Object.entries(ASSETS).map(([name, { type, file }]) => ({
    route: `GET /assets/${name}`,
    summary: 'A file that the public pages use',
    access: PUBLIC,
    produces: type,
    handle: (context, request, reply) => sendAsset(reply, file),
  })),
];
