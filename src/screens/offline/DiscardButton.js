import Trash2 from 'lucide-react-native/icons/trash-2';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useToggle } from '../../utils/useToggle';

export function DiscardButton({ noun, message, onDiscard }) {
  const asking = useToggle();
  return (
    <>
      <Button fill kind="danger" label="Discard" onPress={asking.open} />
      <Dialog
        toggle={asking}
        icon={Trash2}
        tone="bad"
        title={`Discard this ${noun}?`}
        message={message}
        primary={{ label: 'Discard', onPress: onDiscard }}
        secondary={{ label: 'Keep it' }}
      />
    </>
  );
}
