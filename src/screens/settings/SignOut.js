import { countOf } from '@nameplate/common/text';
import LogOut from 'lucide-react-native/icons/log-out';
import { signOut } from '../../api/auth';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useDrafts } from '../../store/drafts';
import { useToggle } from '../../utils/useToggle';

export function SignOut() {
  const dialog = useToggle();
  const unposted = useDrafts(drafts => Object.keys(drafts.entries).length);
  return (
    <>
      <Button
        kind="danger"
        icon={LogOut}
        label="Sign out"
        onPress={dialog.open}
      />
      <Dialog
        toggle={dialog}
        icon={LogOut}
        title="Sign out of this phone?"
        message={
          unposted > 0
            ? `${countOf(unposted, 'unposted document')} will wait here until you sign in again.`
            : 'You will need a connection to sign in again.'
        }
        primary={{ label: 'Sign out', onPress: signOut }}
      />
    </>
  );
}
