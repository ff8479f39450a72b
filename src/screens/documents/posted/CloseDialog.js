import { countOf } from '@nameplate/common/text';
import CircleOff from 'lucide-react-native/icons/circle-off';
import { api } from '../../../api/client';
import { useSave } from '../../../api/useSave';
import { Dialog } from '../../../components/Dialog';

export function CloseDialog({ toggle, document: { id, number, leftQty } }) {
  const save = useSave(() => api.post(`/documents/${id}/close`), {
    done: `${number} is closed`,
    onSuccess: toggle.close,
    onError: toggle.close,
  });
  return (
    <Dialog
      toggle={toggle}
      icon={CircleOff}
      tone="waiting"
      title="Close the rest?"
      message={`${countOf(leftQty, 'unit')} will not be delivered. Anything reserved is freed, and any deposit stays as the customer's credit.`}
      primary={{
        label: 'Confirm',
        isBusy: save.isPending,
        onPress: save.mutate,
      }}
    />
  );
}
