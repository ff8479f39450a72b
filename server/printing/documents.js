import { printoutOf } from '@nameplate/common/printouts/document';
import { testPageOf } from '@nameplate/common/printouts/testPage';
import { sql } from '../db/sql.js';
import { getDocument } from '../documents/read.js';
import { renderPdf } from './pdf.js';
import { readTemplate } from './templates.js';

async function settingOf(context, { storeId, partyId }, changes) {
  const { db, company } = context;
  const [store, party, template] = await Promise.all([
    db.row(sql`select name, address, phone from stores where id = ${storeId}`),
    partyId &&
      db.row(sql`select address, phone from parties where id = ${partyId}`),
    readTemplate(context, storeId),
  ]);
  return { company, store, party, template: { ...template, ...changes } };
}

export async function printDocument(context, id, changes) {
  const document = await getDocument(context, id);
  const setting = await settingOf(context, document, changes);
  return renderPdf(printoutOf(document, setting));
}

export async function printTestPage(context, storeId, changes) {
  const setting = await settingOf(context, { storeId }, changes);
  return renderPdf(testPageOf(setting, context.now));
}
