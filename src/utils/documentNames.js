import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';

export const labelOf = ({ type, isOpening }) =>
  isOpening ? 'Opening stock' : DOCUMENT_TYPES[type].label;

/** The label, for the middle of a sentence. */
export const nounOf = document => labelOf(document).toLowerCase();

export const pluralOf = noun => `${noun.replace(/y$/, 'ie')}s`;
