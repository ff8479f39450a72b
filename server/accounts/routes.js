import { MANAGERS, STAFF } from '@nameplate/common/roles';
import { accountChange, newAccount } from '@nameplate/common/schemas/accounts';
import { byId, listQuery, storeQuery } from '@nameplate/common/schemas/fields';
import { pageOf } from '../http/responses.js';
import {
  createAccount,
  getAccount,
  listAccounts,
  listDestinations,
  renameAccount,
} from './accounts.js';
import { listLedger } from './ledger.js';
import { reportRoutes } from './reportRoutes.js';
import { account, destination, ledgerEntry } from './responses.js';
import { voucherRoutes } from './voucherRoutes.js';

export const accountRoutes = [
  {
    route: 'GET /accounts',
    summary: 'List payment accounts',
    access: STAFF,
    query: storeQuery,
    response: pageOf(account),
    handle: async context => ({ items: await listAccounts(context) }),
  },
  {
    route: 'GET /accounts/destinations',
    summary: 'List the accounts of every active store, to transfer to',
    access: MANAGERS,
    response: pageOf(destination),
    handle: async context => ({ items: await listDestinations(context) }),
  },
  {
    route: 'GET /accounts/:id',
    summary: 'Read a payment account',
    access: MANAGERS,
    params: byId,
    response: account,
    handle: (context, { params }) => getAccount(context, params.id),
  },
  {
    route: 'GET /accounts/:id/ledger',
    summary: "List an account's entries with its running balance",
    access: MANAGERS,
    params: byId,
    query: listQuery,
    response: pageOf(ledgerEntry),
    handle: (context, { params, query }) =>
      listLedger(context, params.id, query),
  },
  {
    route: 'POST /accounts',
    summary: 'Add a payment account',
    access: MANAGERS,
    body: newAccount,
    response: account,
    handle: (context, { body }) => createAccount(context, body),
  },
  {
    route: 'PATCH /accounts/:id',
    summary: 'Rename a payment account',
    access: MANAGERS,
    params: byId,
    body: accountChange,
    response: account,
    handle: (context, { params, body }) =>
      renameAccount(context, params.id, body.name),
  },
  ...voucherRoutes,
  ...reportRoutes,
];
