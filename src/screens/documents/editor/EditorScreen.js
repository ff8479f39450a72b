import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Screen } from '../../../components/Screen';
import { Loaded } from '../../../components/States';
import { EditorContext, createEditor } from '../../../store/editor';
import { nounOf } from '../../../utils/documentNames';
import { useFormat } from '../../../utils/useFormat';
import { Editor } from './Editor';
import { loadDraft } from './loadDraft';

/** Edits the draft with an `id`, or a new one from `start`. */
export function EditorScreen({ route }) {
  const { id, start } = route.params;
  const { today } = useFormat();
  // Not a query, which would load again, over the edits, after every write.
  const opening = useMutation({
    mutationFn: async () =>
      createEditor(await loadDraft({ id, start }, today())),
  });
  const { mutate: open, data: store } = opening;
  useEffect(() => open(), [open, id, start]);

  if (!store) {
    return (
      <Screen title={id ? 'Draft' : `New ${nounOf(start)}`}>
        <Loaded query={{ ...opening, refetch: open }} />
      </Screen>
    );
  }
  return (
    <EditorContext value={store}>
      <Editor key={store.getState().draft.id} isNew={!id} />
    </EditorContext>
  );
}
