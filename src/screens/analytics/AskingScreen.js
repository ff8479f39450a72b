import { useState } from 'react';
import { Page } from '../../components/Page';
import { Screen } from '../../components/Screen';
import { StoreSwitcher } from '../../components/StoreSwitcher';
import { Tabs } from '../../components/Tabs';
import { AllowanceNote } from '../../components/ai/AllowanceNote';
import { SavedList } from '../../components/ai/SavedList';
import { useIsOnline } from '../../store/connection';

/** A form that asks for a forecast or a report, beside the saved ones of that `kind`. `ask` is its Button's props. */
export function AskingScreen({ title, kind, asking, ask, children }) {
  const isOnline = useIsOnline();
  const [tab, setTab] = useState('new');
  const tabs = [
    { key: 'new', label: `New ${kind}` },
    { key: 'saved', label: `Saved ${kind}s` },
  ];
  const pages = {
    new: (
      <Page>
        <StoreSwitcher />
        {children}
        <AllowanceNote />
      </Page>
    ),
    saved: (
      <SavedList
        kind={kind}
        onOpen={asking.open}
        empty={{
          title: `No ${kind}s yet`,
          message:
            'Each one is kept here for your colleagues too, and is free to open again.',
          action: { label: 'Ask for one', onPress: () => setTab('new') },
        }}
      />
    ),
  };
  const primary = {
    ...ask,
    isBusy: asking.isPending,
    disabled: ask.disabled || !isOnline,
  };
  return (
    <Screen title={title} primary={tab === 'new' && primary}>
      <Tabs tabs={tabs} value={tab} onChange={setTab}>
        {({ key }) => pages[key]}
      </Tabs>
    </Screen>
  );
}
