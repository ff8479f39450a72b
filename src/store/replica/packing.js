// Rows are stored by column, and a value that repeats in a column is stored once.

function packColumn(cells) {
  const values = [...new Set(cells)];
  if (values.length === 1 || values.length === cells.length) return { values };
  const places = new Map(values.map((value, place) => [value, place]));
  return { values, picks: cells.map(cell => places.get(cell)) };
}

function cellOf({ values, picks }, index) {
  if (picks) return values[picks[index]];
  return values.length === 1 ? values[0] : values[index];
}

export function pack(rows) {
  const fields = Object.keys(rows[0] ?? {});
  return {
    length: rows.length,
    columns: fields.map(field => ({
      field,
      ...packColumn(rows.map(row => row[field])),
    })),
  };
}

export const unpack = ({ length, columns }) =>
  Array.from({ length }, (_, index) => {
    const row = {};
    for (const column of columns) row[column.field] = cellOf(column, index);
    return row;
  });
