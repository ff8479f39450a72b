import { MANAGERS, STAFF } from '@nameplate/common/roles';
import {
  documentQuery,
  draftDocument,
  voiding,
} from '@nameplate/common/schemas/documents';
import { byId } from '@nameplate/common/schemas/fields';
import { z } from 'zod';
import { done, pageOf } from '../http/responses.js';
import { closeOrder } from './close.js';
import { deleteDraft, saveDraft } from './drafts.js';
import { listDocuments } from './list.js';
import { postDocument, previewDocument } from './posting/post.js';
import { getDocument } from './read.js';
import { document, documentSummary, preview } from './responses.js';
import { voidDocument } from './voiding/void.js';

// Room for the most lines and serials that a document may have.
const options = { bodyLimit: 4 * 1024 * 1024 };

const draftOrNothing = z.preprocess(
  body => (Object.keys(body ?? {}).length > 0 ? body : null),
  draftDocument.nullable(),
);

export const documentRoutes = [
  {
    route: 'GET /documents',
    summary: 'List or search documents, newest first',
    access: STAFF,
    query: documentQuery,
    response: pageOf(documentSummary),
    handle: (context, { query }) => listDocuments(context, query),
  },
  {
    route: 'GET /documents/:id',
    summary: 'Read a document',
    access: STAFF,
    params: byId,
    response: document,
    handle: (context, { params }) => getDocument(context, params.id),
  },
  {
    route: 'PUT /documents/:id',
    summary: 'Save a draft under an id of your own making',
    access: STAFF,
    params: byId,
    body: draftDocument,
    response: document,
    options,
    handle: (context, { params, body }) => saveDraft(context, params.id, body),
  },
  {
    route: 'DELETE /documents/:id',
    summary: 'Delete a draft',
    access: STAFF,
    params: byId,
    response: done,
    handle: (context, { params }) => deleteDraft(context, params.id),
  },
  {
    route: 'POST /documents/:id/preview',
    summary: 'See what posting a draft would do',
    access: STAFF,
    params: byId,
    body: draftDocument,
    response: preview,
    options,
    handle: (context, { params, body }) =>
      previewDocument(context, params.id, body),
  },
  {
    route: 'POST /documents/:id/post',
    summary: 'Post the saved draft, or the one in the body',
    access: STAFF,
    params: byId,
    body: draftOrNothing,
    response: document,
    options,
    handle: (context, { params, body }) =>
      postDocument(context, params.id, body),
  },
  {
    route: 'POST /documents/:id/void',
    summary: 'Reverse a posted document',
    access: MANAGERS,
    params: byId,
    body: voiding,
    response: document,
    handle: (context, { params, body }) =>
      voidDocument(context, params.id, body.reason),
  },
  {
    route: 'POST /documents/:id/close',
    summary: 'Give up what is left of an order',
    access: STAFF,
    params: byId,
    response: document,
    handle: (context, { params }) => closeOrder(context, params.id),
  },
];
