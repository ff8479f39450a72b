import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { api } from '../../../api/client';
import { useSave } from '../../../api/useSave';
import { Dialog } from '../../../components/Dialog';
import { removeLocalDraft } from '../../../store/drafts';
import { sizeOf } from '../standing';

async function discard({ id, isOnServer }) {
  try {
    if (isOnServer) await api.delete(`/documents/${id}`);
  } catch (error) {
    // Someone else may have deleted or posted the server's copy.
    if (!['not_found', 'not_a_draft'].includes(error.code)) throw error;
  }

  await removeLocalDraft(id);
}

export function DiscardDialog({ toggle, draft }) {
  const navigation = useNavigation();
  const save = useSave(() => discard(draft), {
    done: 'Draft deleted',
    onSuccess: () => navigation.goBack(),
    onError: toggle.close,
  });
  return (
    <Dialog
      toggle={toggle}
      icon={Trash}
      tone="bad"
      title="Delete this draft?"
      message={`It has ${sizeOf(draft)}. This cannot be undone.`}
      primary={{
        label: 'Delete',
        isBusy: save.isPending,
        onPress: save.mutate,
      }}
    />
  );
}
