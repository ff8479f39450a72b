import { useEffect, useRef } from 'react';
import { useEditor, useEditorStore } from '../../../store/editor';

const FIELDS_BELOW = [
  'discount',
  'paid',
  'accountId',
  'refund',
  'subsidyAmount',
];
const DRAWING_MS = 100;

/** Props for the list of lines that bring whatever the server refused into view. */
export function useScrollToRefusal() {
  const ref = useRef(null);
  const store = useEditorStore();
  const refusal = useEditor(editor => editor.refusal);
  const showLine = index =>
    ref.current?.scrollToIndex({ index, viewPosition: 0.3 });

  useEffect(() => {
    if (!refusal) return;
    const index = refusal.line - 1;
    if (store.getState().draft.lines[index]) showLine(index);
    else if (FIELDS_BELOW.includes(refusal.field)) ref.current.scrollToEnd();
    else ref.current.scrollToOffset({ offset: 0 });
  }, [refusal, store]);

  // The list cannot tell where a line is until it has drawn those before it.
  function onScrollToIndexFailed({ index, averageItemLength }) {
    ref.current.scrollToOffset({
      offset: index * averageItemLength,
      animated: false,
    });
    setTimeout(() => store.getState().refusal && showLine(index), DRAWING_MS);
  }

  return { ref, onScrollToIndexFailed };
}
