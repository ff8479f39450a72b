import { useNavigation } from '@react-navigation/native';
import { wasPosted } from '../../api/attempts';
import { sendQueue } from '../../api/queue';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { changeEntry, removeLocalDraft, useDrafts } from '../../store/drafts';
import { nounOf } from '../../utils/documentNames';
import { DiscardButton } from './DiscardButton';

const NOT_POSTED = 'It has not been posted, and will be gone from this phone.';
const PERHAPS_POSTED =
  'The connection dropped while it was being sent, so it may be posted already. If so, you will be told when you reconnect.';

export function EntryActions({ entry }) {
  const navigation = useNavigation();
  const { draft, refusal } = entry;
  const { id } = draft;
  const wasSent = useDrafts(drafts => id in drafts.unanswered);
  const open = screen => () => navigation.push(screen, { id });
  // What was waiting for this one can now go on.
  const discard = () => removeLocalDraft(id).then(sendQueue);
  const tryAgain = () => changeEntry(id, { state: 'queued' }).then(sendQueue);

  if (wasPosted(entry)) {
    return (
      <Row>
        <Button fill kind="soft" label="Dismiss" onPress={discard} />
        <Button
          fill
          kind="soft"
          label="See what was posted"
          onPress={open('Document')}
        />
      </Row>
    );
  }
  return (
    <Row>
      <DiscardButton
        noun={nounOf(draft)}
        message={wasSent ? PERHAPS_POSTED : NOT_POSTED}
        onDiscard={discard}
      />
      {refusal && (
        <Button fill kind="soft" label="Try again" onPress={tryAgain} />
      )}
      <Button fill kind="soft" label="Edit" onPress={open('DocumentEditor')} />
    </Row>
  );
}
