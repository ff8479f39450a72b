import { pick } from './lists.js';
import { draftDocument, draftLine } from './schemas/documents.js';

/** Just what a person entered, out of a stored document or one being edited. */
export const draftOf = document => ({
  ...pick(document, Object.keys(draftDocument.shape)),
  lines: document.lines.map(line => pick(line, Object.keys(draftLine.shape))),
});
