import { MANAGERS, STAFF } from '@nameplate/common/roles';
import { byId } from '@nameplate/common/schemas/fields';
import {
  newProduct,
  productChange,
  productQuery,
} from '@nameplate/common/schemas/products';
import { z } from 'zod';
import { pageOf, string } from '../http/responses.js';
import { changeProduct, createProduct } from './products.js';
import { getProduct, listProductLabels, listProducts } from './queries.js';
import { product, productDetail } from './responses.js';

export const productRoutes = [
  {
    route: 'GET /products',
    summary: 'List or search products, with their stock',
    access: STAFF,
    query: productQuery,
    response: pageOf(product),
    handle: (context, { query }) => listProducts(context, query),
  },
  {
    route: 'GET /products/labels',
    summary: 'List the categories and brands in use',
    access: STAFF,
    response: z.object({
      categories: z.array(string),
      brands: z.array(string),
    }),
    handle: listProductLabels,
  },
  {
    route: 'GET /products/:id',
    summary: 'Read a product',
    access: STAFF,
    params: byId,
    response: productDetail,
    handle: (context, { params }) => getProduct(context, params.id),
  },
  {
    route: 'POST /products',
    summary: 'Add a product',
    access: MANAGERS,
    body: newProduct,
    response: productDetail,
    handle: (context, { body }) => createProduct(context, body),
  },
  {
    route: 'PATCH /products/:id',
    summary: 'Change or disable a product',
    access: MANAGERS,
    params: byId,
    body: productChange,
    response: productDetail,
    handle: (context, { params, body }) =>
      changeProduct(context, params.id, body),
  },
];
