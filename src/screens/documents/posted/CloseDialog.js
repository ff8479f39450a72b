import { countOf } from '@nameplate/common/text';
import CircleOff from 'lucide-react-native/icons/circle-off';
import { api } from '../../../api/client';
import { ConfirmDialog } from '../../../components/ConfirmDialog';

export function CloseDialog({ toggle, document: { id, number, leftQty } }) {
  return (
    <ConfirmDialog
      toggle={toggle}
      icon={CircleOff}
      tone="waiting"
      title="Close the rest?"
      message={`${countOf(leftQty, 'unit')} will not be delivered. Anything reserved is freed, and any deposit stays as the customer's credit.`}
      write={() => api.post(`/documents/${id}/close`)}
      done={`${number} is closed`}
    />
  );
}
