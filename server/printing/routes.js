import { MANAGERS, STAFF } from '@nameplate/common/roles';
import { byId, storeQuery } from '@nameplate/common/schemas/fields';
import {
  printQuery,
  printerTemplate,
} from '@nameplate/common/schemas/printing';
import { printDocument, printTestPage } from './documents.js';
import { PDF } from './pdf.js';
import { readTemplate, saveTemplate } from './templates.js';

const byStore = storeQuery.required();

export const printingRoutes = [
  {
    route: 'GET /documents/:id/pdf',
    summary: "Print a document with its store's template",
    access: STAFF,
    params: byId,
    query: printQuery,
    produces: PDF,
    handle: (context, { params, query }) =>
      printDocument(context, params.id, query),
  },
  {
    route: 'GET /stores/:storeId/printer-template',
    summary: "Read a store's printer template",
    access: STAFF,
    params: byStore,
    response: printerTemplate,
    handle: (context, { params }) => readTemplate(context, params.storeId),
  },
  {
    route: 'PUT /stores/:storeId/printer-template',
    summary: "Set a store's printer template",
    access: MANAGERS,
    params: byStore,
    body: printerTemplate,
    response: printerTemplate,
    handle: (context, { params, body }) =>
      saveTemplate(context, params.storeId, body),
  },
  {
    route: 'GET /stores/:storeId/test-page',
    summary: 'Print an example sale, to try a template before saving it',
    access: STAFF,
    params: byStore,
    query: printQuery,
    produces: PDF,
    handle: (context, { params, query }) =>
      printTestPage(context, params.storeId, query),
  },
];
