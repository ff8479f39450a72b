import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { api } from '../api/client';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks, deletes the record at `path`, and leaves its screen. */
export function DeleteDialog({ toggle, path, title }) {
  const { goBack } = useNavigation();
  return (
    <ConfirmDialog
      toggle={toggle}
      icon={Trash}
      tone="bad"
      title={title}
      message="It goes for your colleagues too. No customer or sale changes."
      confirmLabel="Delete"
      write={() => api.delete(path)}
      done="Deleted"
      onDone={() => goBack()}
    />
  );
}
