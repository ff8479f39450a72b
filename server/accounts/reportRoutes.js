import { MANAGERS } from '@nameplate/common/roles';
import {
  ageingQuery,
  agreement,
  debtQuery,
  openItemQuery,
  periodQuery,
  profitEntryQuery,
  storeDebtQuery,
} from '@nameplate/common/schemas/accounts';
import { byId, storeQuery } from '@nameplate/common/schemas/fields';
import { pageOf } from '../http/responses.js';
import { PDF } from '../printing/pdf.js';
import { listDebts, readAgeing } from './debts.js';
import { readOpenItems } from './openItems.js';
import { findParty } from './parties.js';
import { listProfitEntries, readProfit } from './profit.js';
import {
  ageing,
  agreed,
  debt,
  entry,
  openItems,
  profit,
  statement,
  storeDebt,
} from './responses.js';
import { agreeStatement, readStatement } from './statement.js';
import { printStatement } from './statementPdf.js';
import { listStoreDebtEntries, listStoreDebts } from './storeDebts.js';

export const reportRoutes = [
  {
    route: 'GET /debts',
    summary: 'List receivables or payables by party',
    access: MANAGERS,
    query: debtQuery,
    response: pageOf(debt),
    handle: (context, { query }) => listDebts(context, query),
  },
  {
    route: 'GET /debts/ageing',
    summary: 'Total receivables or payables by age',
    access: MANAGERS,
    query: ageingQuery,
    response: ageing,
    handle: (context, { query }) => readAgeing(context, query.type),
  },
  {
    route: 'GET /parties/:id/open-items',
    summary: "List a party's unpaid documents and free credit at a store",
    access: MANAGERS,
    params: byId,
    query: openItemQuery,
    response: openItems,
    async handle(context, { params, query }) {
      const party = await findParty(context, params.id);
      return readOpenItems(context, { ...query, partyId: party.id });
    },
  },
  {
    route: 'GET /parties/:id/statement',
    summary: "Read a party's statement for a period",
    access: MANAGERS,
    params: byId,
    query: periodQuery,
    response: statement,
    handle: (context, { params, query }) =>
      readStatement(context, params.id, query),
  },
  {
    route: 'GET /parties/:id/statement/pdf',
    summary: "Print a party's statement",
    access: MANAGERS,
    params: byId,
    query: periodQuery,
    produces: PDF,
    handle: (context, { params, query }) =>
      printStatement(context, params.id, query),
  },
  {
    route: 'POST /parties/:id/statement/agree',
    summary: "Mark a party's statement as agreed up to a date",
    access: MANAGERS,
    params: byId,
    body: agreement,
    response: pageOf(agreed),
    handle: async (context, { params, body }) => ({
      items: await agreeStatement(context, params.id, body),
    }),
  },
  {
    route: 'GET /profit',
    summary: 'Read profit for a period, in all and by store',
    access: MANAGERS,
    query: periodQuery,
    response: profit,
    handle: (context, { query }) => readProfit(context, query),
  },
  {
    route: 'GET /profit/entries',
    summary: 'List what makes up one figure of profit',
    access: MANAGERS,
    query: profitEntryQuery,
    response: pageOf(entry),
    handle: (context, { query }) => listProfitEntries(context, query),
  },
  {
    route: 'GET /store-debts',
    summary: 'List what stores owe each other',
    access: MANAGERS,
    query: storeQuery,
    response: pageOf(storeDebt),
    handle: async context => ({ items: await listStoreDebts(context) }),
  },
  {
    route: 'GET /store-debts/entries',
    summary: 'List what makes up the debt between two stores',
    access: MANAGERS,
    query: storeDebtQuery,
    response: pageOf(entry),
    handle: (context, { query }) => listStoreDebtEntries(context, query),
  },
];
