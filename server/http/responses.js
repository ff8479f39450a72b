// The parts of response schemas. A field that a schema does not list is not sent.
import { z } from 'zod';

export const string = z.string();
export const maybeString = z.string().nullable();
export const integer = z.int();
export const boolean = z.boolean();
export const money = z.string().describe('A decimal amount, such as "2999.00"');
export const done = z.object({ ok: z.literal(true) }).default({ ok: true });

export const pageOf = item =>
  z.object({ items: z.array(item), nextCursor: maybeString.default(null) });

const costFields = new WeakSet();

/** Marks a field as cost, stock value or profit, which no salesperson is sent. */
export function costOnly(schema) {
  const field = schema.optional().describe('Not sent to salespeople');
  costFields.add(field);
  return field;
}

/** The schema with its `costOnly` fields left out, at any depth. */
export function withoutCost(schema) {
  const { def } = schema;
  if (def.shape) {
    const kept = Object.entries(def.shape).filter(
      ([, field]) => !costFields.has(field),
    );
    return z.object(
      Object.fromEntries(
        kept.map(([name, field]) => [name, withoutCost(field)]),
      ),
    );
  }
  if (costFields.has(schema))
    throw new Error('Put costOnly() outermost on a field of an object.');
  if (def.options)
    return schema.clone({ ...def, options: def.options.map(withoutCost) });
  const inner = ['element', 'innerType', 'valueType'].find(key => def[key]);
  if (inner) return schema.clone({ ...def, [inner]: withoutCost(def[inner]) });
  if (['intersection', 'lazy', 'pipe', 'tuple'].includes(def.type)) {
    throw new Error(
      `A response cannot hold a ${def.type}: cost could hide in it.`,
    );
  }
  return schema;
}
