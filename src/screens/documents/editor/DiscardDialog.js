import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { api } from '../../../api/client';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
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
  return (
    <ConfirmDialog
      toggle={toggle}
      icon={Trash}
      tone="bad"
      title="Delete this draft?"
      message={`It has ${sizeOf(draft)}. This cannot be undone.`}
      confirmLabel="Delete"
      write={() => discard(draft)}
      done="Draft deleted"
      onDone={() => navigation.goBack()}
    />
  );
}
