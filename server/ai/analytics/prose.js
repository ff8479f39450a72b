/** Joins the parts that there are. */
export const sentences = (...parts) => parts.filter(Boolean).join(' ');

/** "A, B and C" */
export const inWords = names =>
  [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
