import Megaphone from 'lucide-react-native/icons/megaphone';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Page } from '../../components/Page';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Tabs } from '../../components/Tabs';
import { AllowanceNote } from '../../components/ai/AllowanceNote';
import { SavedList } from '../../components/ai/SavedList';
import { useIsOnline } from '../../store/connection';
import { useToggle } from '../../utils/useToggle';
import { BriefCard } from './BriefCard';
import { DraftCard } from './DraftCard';
import { useCopywriter } from './useCopywriter';

const TABS = [
  { key: 'write', label: 'Write' },
  { key: 'saved', label: 'Saved texts' },
];

export function MarketingScreen({ navigation, route }) {
  const isOnline = useIsOnline();
  const [tab, setTab] = useState('write');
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
    isBusy: saving.isPending,
    onPress: saving.mutate,
  };
  const footer = draft
    ? { secondary: generate, primary: save }
    : { primary: generate };

  const pages = {
    saved: (
      <SavedList
        kind="marketing"
        onOpen={id => navigation.navigate('MarketingText', { id })}
        empty={{
          title: 'No saved texts yet',
          message: 'What you save is kept here, for your colleagues too.',
          action: { label: 'Write one', onPress: () => setTab('write') },
        }}
      />
    ),
    write: (
      <Page>
        <BriefCard brief={brief} onChange={changeBrief} />
        {draft ? (
          <DraftCard draft={draft} onEdit={edit} />
        ) : (
          <EmptyState
            icon={Megaphone}
            title="Words that sell it"
            message="Written from the product’s own price, warranty, subsidy and accessories."
          />
        )}
        <AllowanceNote />
      </Page>
    ),
  };

  return (
    <Screen title="AI marketing" {...(tab === 'write' && footer)}>
      <Tabs tabs={TABS} value={tab} onChange={setTab}>
        {({ key }) => pages[key]}
      </Tabs>
      <Dialog
        toggle={replacing}
        icon={PencilOff}
        tone="waiting"
        title="Replace your text?"
        message="Your edits have not been saved."
        primary={{ label: 'Replace', onPress: write }}
      />
      <DiscardGuard isOn={isEdited} />
    </Screen>
  );
}
