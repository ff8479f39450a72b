import Megaphone from 'lucide-react-native/icons/megaphone';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { Dialog } from '../../components/Dialog';
import { DiscardGuard } from '../../components/DiscardGuard';
import { EmptyState } from '../../components/States';
import { AskingScreen } from '../../components/ai/AskingScreen';
import { useIsOnline } from '../../store/connection';
import { useToggle } from '../../utils/useToggle';
import { BriefCard } from './BriefCard';
import { DraftCard } from './DraftCard';
import { useCopywriter } from './useCopywriter';

const NOT_ASKED = {
  icon: Megaphone,
  title: 'Words that sell it',
  message:
    'Written from the product’s own price, warranty, subsidy and accessories.',
};

export function MarketingScreen({ navigation, route }) {
  const isOnline = useIsOnline();
  const replacing = useToggle();
  const { brief, changeBrief, draft, edit, writing, saving } = useCopywriter(
    route.params,
  );
  const isEdited = draft?.state === 'edited';

  function write() {
    replacing.close();
    writing.mutate();
  }
  const generate = {
    label: draft ? 'Generate again' : 'Generate',
    disabled: !brief.productId || !isOnline,
    isBusy: writing.isPending,
    onPress: isEdited ? replacing.open : write,
  };
  const save = draft && {
    label: draft.state === 'saved' ? 'Saved' : 'Save',
    disabled: draft.state === 'saved' || !draft.text.trim(),
    ...saving.button,
  };
  const footer = draft
    ? { secondary: generate, primary: save }
    : { primary: generate };

  return (
    <AskingScreen
      title="AI marketing"
      kind="marketing"
      noun="text"
      footer={footer}
      onOpen={id => navigation.navigate('MarketingText', { id })}
    >
      <BriefCard brief={brief} onChange={changeBrief} />
      {draft ? (
        <DraftCard draft={draft} onEdit={edit} />
      ) : (
        <EmptyState {...NOT_ASKED} />
      )}
      <Dialog
        toggle={replacing}
        icon={PencilOff}
        tone="waiting"
        title="Replace your text?"
        message="Your edits have not been saved."
        primary={{ label: 'Replace', onPress: write }}
      />
      <DiscardGuard isOn={isEdited} />
    </AskingScreen>
  );
}
