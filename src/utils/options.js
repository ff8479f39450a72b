/** Choices from records with an id and a name. */
export const optionsOf = records =>
  records.map(({ id, name }) => ({ value: id, label: name }));

/** Choices from a table of labels. */
export const optionsFrom = labels =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));
