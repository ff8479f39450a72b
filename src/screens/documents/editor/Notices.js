import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Repeat from 'lucide-react-native/icons/repeat';
import { Banner } from '../../../components/Banner';
import { removeLocalDraft, useDrafts } from '../../../store/drafts';
import { useEditor } from '../../../store/editor';

/** A refusal that names a line or a field is shown there instead. */
function Refusal({ id }) {
  const navigation = useNavigation();
  const refusal = useEditor(editor => editor.refusal);
  const namesField = refusal?.field && refusal.field !== 'lines';
  if (!refusal || refusal.line || namesField) return null;

  function openPosted() {
    removeLocalDraft(id);
    navigation.replace('Document', { id });
  }

  const isPosted = refusal.code === 'not_a_draft';
  return (
    <Banner
      icon={CircleAlert}
      tone="bad"
      onPress={isPosted ? openPosted : undefined}
    >
      {refusal.message}
      {isPosted && ' Tap to open it.'}
    </Banner>
  );
}

export function Notices({ draft: { id, isExchange } }) {
  const isQueued = useDrafts(({ entries }) => entries[id]?.state === 'queued');
  return (
    <>
      <Refusal id={id} />
      {isQueued && (
        <Banner icon={CloudUpload}>
          This will post when you reconnect. Changing it holds it back.
        </Banner>
      )}
      {isExchange && (
        <Banner icon={Repeat} tone="neutral">
          First list what comes back. Its credit then pays for the new goods.
        </Banner>
      )}
    </>
  );
}
