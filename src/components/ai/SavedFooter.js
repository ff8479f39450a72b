import { isManager } from '@nameplate/common/roles';
import Trash from 'lucide-react-native/icons/trash';
import { useSession } from '../../store/session';
import { useFormat } from '../../utils/useFormat';
import { useToggle } from '../../utils/useToggle';
import { Button } from '../Button';
import { DeleteDialog } from '../DeleteDialog';
import { Text } from '../Text';

/** Ends a saved AI report: who saved it and, for them or a manager, the way to delete it. */
export function SavedFooter({ report, noun }) {
  const format = useFormat();
  const user = useSession(session => session.user);
  const deleting = useToggle();
  return (
    <>
      <Text variant="caption" align="center">
        {`Saved by ${report.createdByName} on ${format.dateTime(report.createdAt)}.\nFigures are as they were then.`}
      </Text>
      {(isManager(user) || report.createdBy === user.id) && (
        <Button
          kind="danger"
          icon={Trash}
          label={`Delete this ${noun}`}
          onPress={deleting.open}
        />
      )}
      <DeleteDialog
        toggle={deleting}
        path={`/ai/reports/${report.id}`}
        title={`Delete this ${noun}?`}
      />
    </>
  );
}
