import { Sheet } from '../../../components/Sheet';
import { EditorContext, useEditorStore } from '../../../store/editor';

/** A sheet is drawn outside its screen, so this one takes the editor's store along. */
export function EditorSheet({ children, ...sheet }) {
  const store = useEditorStore();
  return (
    <Sheet {...sheet}>
      <EditorContext value={store}>{children}</EditorContext>
    </Sheet>
  );
}
