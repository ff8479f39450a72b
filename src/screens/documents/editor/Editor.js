import Trash from 'lucide-react-native/icons/trash';
import { useDeferredValue, useMemo } from 'react';
import { Screen } from '../../../components/Screen';
import { useIsOnline } from '../../../store/connection';
import { useEditor } from '../../../store/editor';
import { isCount } from '../../../store/editor/lines';
import { labelOf, nounOf } from '../../../utils/documentNames';
import { useToggle } from '../../../utils/useToggle';
import { DiscardDialog } from './DiscardDialog';
import { DraftForm } from './DraftForm';
import { DraftScanner } from './DraftScanner';
import { PostingSteps } from './PostingSteps';
import { useFigures } from './useFigures';
import { useKeeping } from './useKeeping';
import { usePosting } from './usePosting';

function DraftScreen({ draft, isNew, scanning }) {
  const isOnline = useIsOnline();
  const figures = useFigures(draft);
  const keeping = useKeeping(draft, figures);
  const posting = usePosting(draft, figures);
  const discarding = useToggle();
  const postLabel = isCount(draft) ? 'Review' : 'Post';

  return (
    <Screen
      title={isNew ? `New ${nounOf(draft)}` : `${labelOf(draft)} draft`}
      action={
        (!isNew || draft.lines.length > 0) && {
          icon: Trash,
          label: 'Delete draft',
          onPress: discarding.open,
        }
      }
      secondary={{
        label: isOnline ? 'Save draft' : 'Keep as draft',
        small: !isOnline,
        isBusy: keeping.isBusy,
        onPress: isOnline ? keeping.saveToServer : keeping.keepOnPhone,
      }}
      primary={{
        label: isOnline ? postLabel : 'Save and post when online',
        small: !isOnline,
        isBusy: posting.isPreparing,
        onPress: posting.begin,
      }}
    >
      <DraftForm
        draft={draft}
        figures={figures}
        isScanning={scanning.isOpen}
        onScan={scanning.open}
      />
      <DraftScanner toggle={scanning} draft={draft} total={figures.total} />
      <PostingSteps draft={draft} figures={figures} posting={posting} />
      <DiscardDialog toggle={discarding} draft={draft} />
    </Screen>
  );
}

/** A scan is confirmed first. Pricing and keeping a long document come after. */
export function Editor({ isNew }) {
  const { isOpen, open, close } = useToggle();
  const latest = useEditor(editor => editor.draft);
  const deferred = useDeferredValue(latest);
  const draft = isOpen ? deferred : latest;
  // Not memo(), inside which React 19.2 leaves useEffectEvent stale.
  return useMemo(
    () => (
      <DraftScreen
        draft={draft}
        isNew={isNew}
        scanning={{ isOpen, open, close }}
      />
    ),
    [draft, isNew, isOpen, open, close],
  );
}
