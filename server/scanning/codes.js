import { barcodeKey, codeKey } from '@nameplate/common/text';
import { sql } from '../db/sql.js';
import { documentVisibleTo } from '../documents/summary.js';
import { getProduct } from '../products/queries.js';
import { traceSerial } from '../serials/trace.js';

function findMatches(context, code) {
  const { db, company } = context;
  const key = codeKey(code);
  const productWhere = condition =>
    sql`(select id from products where company_id = ${company.id} and ${condition})`;
  return db.row(sql`
    with unit as (
      select serial, product_id from serial_units
      where company_id = ${company.id} and serial_key = ${key} and not is_void)
    select (select serial from unit),
      coalesce(
        (select product_id from unit),
        ${productWhere(sql`barcode_key = ${barcodeKey(code)}`)},
        ${productWhere(sql`sku_key = ${key}`)}) as product_id,
      (select json_build_object('id', d.id, 'number', d.number, 'type', d.type)
       from documents d where d.number = ${key} and ${documentVisibleTo(context)}) as document`);
}

/** What a code stands for. A serial names its product before a barcode does, and a barcode before a SKU. */
export async function resolveCode(context, code) {
  const { serial, productId, document } = await findMatches(context, code);
  const [unit, product] = await Promise.all([
    serial && traceSerial(context, serial),
    productId && getProduct(context, productId),
  ]);
  return { unit, product, document };
}
