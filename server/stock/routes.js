import { MANAGERS, STAFF } from '@nameplate/common/roles';
import {
  faultyGoodsDecision,
  stockQuery,
} from '@nameplate/common/schemas/stock';
import { done, pageOf, string } from '../http/responses.js';
import { settleFaultyGoods } from './faultyGoods.js';
import { listStock } from './queries.js';
import { level } from './responses.js';

export const stockRoutes = [
  {
    route: 'GET /stock',
    summary: 'List stock by product and warehouse',
    access: STAFF,
    query: stockQuery,
    response: pageOf(
      level.extend({
        productName: string,
        sku: string,
        storeId: string,
        warehouseName: string,
      }),
    ),
    handle: (context, { query }) => listStock(context, query),
  },
  {
    route: 'POST /stock/faulty',
    summary: 'Restock or scrap goods held as faulty',
    access: MANAGERS,
    body: faultyGoodsDecision,
    response: done,
    handle: (context, { body }) => settleFaultyGoods(context, body),
  },
];
