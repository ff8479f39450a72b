import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { api } from '../api/client';
import { useSave } from '../api/useSave';
import { Dialog } from './Dialog';

/** Asks, deletes the record at `path`, and leaves its screen. */
export function DeleteDialog({ toggle, path, title }) {
  const { goBack } = useNavigation();
  const { mutate, isPending } = useSave(api.delete, {
    done: 'Deleted',
    onSuccess() {
      toggle.close();
      goBack();
    },
  });
  return (
    <Dialog
      toggle={toggle}
      icon={Trash}
      tone="bad"
      title={title}
      message="It goes for your colleagues too. No customer or sale changes."
      primary={{
        label: 'Delete',
        isBusy: isPending,
        onPress: () => mutate(path),
      }}
    />
  );
}
