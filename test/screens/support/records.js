// Records are shaped by the server's own response schemas, so they cannot drift from it.
import { money } from '../../../server/http/responses';

const BLANKS = { boolean: false, nullable: null, number: 0, string: '' };

function fill(schema, given) {
  const { type, shape, element } = schema.def;
  if (element) return (given ?? []).map(item => fill(element, item));
  if (!shape) return given ?? (schema === money ? '0.00' : BLANKS[type]);
  return Object.fromEntries(
    Object.entries(shape).map(([name, field]) => [
      name,
      fill(field, given?.[name]),
    ]),
  );
}

/** The given fields, with a blank in each of the others. */
export const recordOf = (schema, fields) => schema.parse(fill(schema, fields));
