import { HEADQUARTERS, MANAGERS, STAFF } from '@nameplate/common/roles';
import * as forms from '@nameplate/common/schemas/company';
import { byId, id, storeQuery } from '@nameplate/common/schemas/fields';
import { z } from 'zod';
import { pageOf } from '../http/responses.js';
import { changeCompany } from './company.js';
import { company, store, user, warehouse, workspace } from './responses.js';
import { changeStaff, listStaff } from './staff.js';
import { changeStore, createStore, listStores } from './stores.js';
import {
  createWarehouse,
  listWarehouses,
  renameWarehouse,
} from './warehouses.js';
import { readWorkspace } from './workspace.js';

export const companyRoutes = [
  {
    route: 'GET /me',
    summary: 'The signed-in user, with their company and places of work',
    access: STAFF,
    response: workspace,
    handle: readWorkspace,
  },
  {
    route: 'PATCH /company',
    summary: "Change the company's settings",
    access: HEADQUARTERS,
    body: forms.companyChange,
    response: company,
    handle: (context, { body }) => changeCompany(context, body),
  },
  {
    route: 'GET /stores',
    summary: 'List your stores',
    access: STAFF,
    response: pageOf(store),
    handle: async context => ({ items: await listStores(context) }),
  },
  {
    route: 'POST /stores',
    summary: 'Open a store, with a warehouse and a cash account',
    access: HEADQUARTERS,
    body: forms.newStore,
    response: store,
    handle: (context, { body }) => createStore(context, body),
  },
  {
    route: 'PATCH /stores/:storeId',
    summary: 'Change a store',
    access: HEADQUARTERS,
    params: z.object({ storeId: id }),
    body: forms.storeChange,
    response: store,
    handle: (context, { params, body }) =>
      changeStore(context, params.storeId, body),
  },
  {
    route: 'GET /warehouses',
    summary: 'List warehouses',
    access: STAFF,
    query: storeQuery,
    response: pageOf(warehouse),
    handle: async context => ({ items: await listWarehouses(context) }),
  },
  {
    route: 'POST /warehouses',
    summary: 'Add a warehouse to a store',
    access: MANAGERS,
    body: forms.newWarehouse,
    response: warehouse,
    handle: (context, { body }) => createWarehouse(context, body),
  },
  {
    route: 'PATCH /warehouses/:id',
    summary: 'Rename a warehouse',
    access: MANAGERS,
    params: byId,
    body: forms.warehouseChange,
    response: warehouse,
    handle: (context, { params, body }) =>
      renameWarehouse(context, params.id, body),
  },
  {
    route: 'GET /staff',
    summary: 'List the staff',
    access: HEADQUARTERS,
    response: pageOf(user),
    handle: async context => ({ items: await listStaff(context) }),
  },
  {
    route: 'PUT /staff/:id',
    summary: "Change someone's name, role or stores, or deactivate them",
    access: HEADQUARTERS,
    params: byId,
    body: forms.staffChange,
    response: user,
    handle: (context, { params, body }) =>
      changeStaff(context, params.id, body),
  },
];
