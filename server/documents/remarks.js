// A remark is a `text` without its full stop, and the `document` that it is about.
import { canOpenDocument } from '@nameplate/common/documentTypes';

/** "A1 (Vista TV) is already sold, on SA-RV-20270107-0001", if this user may open that sale. */
export function remarkFor(user, { text, document }) {
  return document && canOpenDocument(user, document)
    ? { message: `${text}, on ${document.number}.`, documentId: document.id }
    : { message: `${text}.` };
}

/** A count stores its flags as remarks, so that each reader is told what they may know. */
export function withFlagsFor(user, line) {
  if (!line.outcome?.flags) return line;
  const flags = line.outcome.flags.map(flag => ({
    serial: flag.serial,
    ...remarkFor(user, flag),
  }));
  return { ...line, outcome: { ...line.outcome, flags } };
}
