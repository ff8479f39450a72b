import { isManager } from '@nameplate/common/roles';
import { capitalise } from '@nameplate/common/text';
import Trash from 'lucide-react-native/icons/trash';
import { useRecord } from '../../api/queries';
import { DeleteDialog } from '../../components/DeleteDialog';
import { Page } from '../../components/Page';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useSession } from '../../store/session';
import { useFormat } from '../../utils/useFormat';
import { useToggle } from '../../utils/useToggle';

/** A saved forecast or report. `children` draws it, and `footerFor` gives the Screen's buttons for it. */
export function AnswerScreen({ id, kind, footerFor, children }) {
  const format = useFormat();
  const user = useSession(session => session.user);
  const deleting = useToggle();
  const path = `/ai/reports/${id}`;
  const query = useRecord(path);
  const { data } = query;
  const mayDelete = data && (isManager(user) || data.createdBy === user.id);
  return (
    <Screen
      title={capitalise(kind)}
      action={
        mayDelete && {
          icon: Trash,
          label: `Delete ${kind}`,
          onPress: deleting.open,
        }
      }
      {...(data && footerFor(data))}
    >
      <Loaded query={query}>
        {saved => (
          <Page tabIndex={0}>
            {children(saved)}
            <Text variant="caption" align="center">
              Saved by {saved.createdByName} on{' '}
              {format.dateTime(saved.createdAt)}. Figures are as they were then.
            </Text>
          </Page>
        )}
      </Loaded>
      <DeleteDialog
        toggle={deleting}
        path={path}
        title={`Delete this ${kind}?`}
      />
    </Screen>
  );
}
