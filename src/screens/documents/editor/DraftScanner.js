import { DOCUMENT_TYPES, priceFieldOf } from '@nameplate/common/documentTypes';
import { dotted } from '@nameplate/common/prose';
import { resolveCode } from '../../../api/codes';
import { Scanner } from '../../../components/scanner/Scanner';
import { useEditorStore } from '../../../store/editor';
import { following } from '../../../store/editor/draft';
import { applyScan } from '../../../store/editor/scanning';
import { useSession } from '../../../store/session';
import { nounOf } from '../../../utils/documentNames';
import { useFormat } from '../../../utils/useFormat';
import { sizeOf } from '../standing';
import { readDocument } from './loadDraft';

/** The code on a receipt or an order fills an empty draft that may follow it. */
async function scanDocument({ draft, edit }, { id, number, type }) {
  const { follows } = DOCUMENT_TYPES[draft.type];
  if (!follows.includes(type) || draft.lines.length > 0)
    return { tone: 'bad', message: `${number} is a document, not a product.` };
  edit(following, await readDocument(id));
  return { tone: 'good', message: `Filled in from ${number}` };
}

export function DraftScanner({ toggle, draft, total }) {
  const store = useEditorStore();
  const format = useFormat();
  const summary = dotted(
    sizeOf(draft),
    priceFieldOf(draft) && format.money(total),
  );

  async function scan(code) {
    const found = await resolveCode(code);
    const editor = store.getState();
    if (found.document && !found.product)
      return scanDocument(editor, found.document);
    const outcome = applyScan(
      editor.draft,
      { code, ...found },
      useSession.getState(),
    );
    if (outcome.draft) editor.edit(() => outcome.draft);
    return { tone: outcome.tone, message: outcome.message };
  }

  return (
    <Scanner
      toggle={toggle}
      title={`Scan into this ${nounOf(draft)}`}
      summary={summary}
      onCode={scan}
    />
  );
}
