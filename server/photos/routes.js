import { STAFF } from '@nameplate/common/roles';
import { byId } from '@nameplate/common/schemas/fields';
import { photoOwner, photoQuery } from '@nameplate/common/schemas/photos';
import { z } from 'zod';
import { done, pageOf, string } from '../http/responses.js';
import { addPhoto, listPhotos, readPhoto, removePhoto } from './photos.js';

const photo = z.object({ id: string, createdAt: string });

export const photoRoutes = [
  {
    route: 'GET /photos',
    summary: 'List the photos of a job or a subsidy claim',
    access: STAFF,
    query: photoOwner,
    response: pageOf(photo),
    handle: (context, { query }) => listPhotos(context, query),
  },
  {
    route: 'POST /photos',
    summary: 'Add the multipart `photo` to a job or a subsidy claim',
    access: STAFF,
    query: photoOwner,
    response: photo,
    ownTransactions: true,
    handle: (context, request) => addPhoto(context, request.query, request),
  },
  {
    route: 'GET /photos/:id',
    summary: 'Read a photo or its thumbnail',
    access: STAFF,
    params: byId,
    query: photoQuery,
    produces: 'image/jpeg',
    handle(context, { params, query }, reply) {
      reply.header('cache-control', 'no-store');
      return readPhoto(context, params.id, query);
    },
  },
  {
    route: 'DELETE /photos/:id',
    summary: 'Remove a photo',
    access: STAFF,
    params: byId,
    response: done,
    handle: (context, { params }) => removePhoto(context, params.id),
  },
];
