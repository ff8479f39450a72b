import { draftOf } from '@nameplate/common/drafts';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { api } from '../../../api/client';
import { useSave } from '../../../api/useSave';
import { removeLocalDraft, saveLocalDraft } from '../../../store/drafts';
import { useEditor } from '../../../store/editor';
import { settled } from '../../../store/editor/figures';
import { showSuccess } from '../../../utils/toast';

const isWorthKeeping = draft =>
  draft.lines.length > 0 || Boolean(draft.note) || draft.isOnServer;

/** Keeps each edit on the phone, and gives the two ways of leaving a draft for later. */
export function useKeeping(draft, figures) {
  const navigation = useNavigation();
  const refuse = useEditor(editor => editor.refuse);

  // Only looking at a queued draft must not take it off the queue.
  const [asOpened] = useState(draft);
  const keepEdit = useEffectEvent(() =>
    isWorthKeeping(draft)
      ? saveLocalDraft(settled(draft, figures))
      : removeLocalDraft(draft.id),
  );
  useEffect(() => {
    if (draft !== asOpened) keepEdit();
  }, [draft, asOpened]);

  const save = useSave(
    () => api.put(`/documents/${draft.id}`, draftOf(settled(draft, figures))),
    {
      done: 'Draft saved',
      onError: refuse,
      onSuccess() {
        removeLocalDraft(draft.id);
        navigation.goBack();
      },
    },
  );

  function keepOnPhone() {
    saveLocalDraft(settled(draft, figures));
    showSuccess('Draft kept on this phone');
    navigation.goBack();
  }

  return { saveToServer: save.mutate, keepOnPhone, isBusy: save.isPending };
}
