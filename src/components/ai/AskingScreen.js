import { useState } from 'react';
import { Page } from '../Page';
import { Screen } from '../Screen';
import { Tabs } from '../Tabs';
import { AllowanceNote } from './AllowanceNote';
import { SavedList } from './SavedList';

/**
 * A form that asks the AI for something, beside the saved ones of that `kind`.
 * The form is the children, and `footer` is the Screen's buttons for it.
 */
export function AskingScreen({
  title,
  kind,
  noun = kind,
  footer,
  onOpen,
  children,
}) {
  const [tab, setTab] = useState('new');
  const tabs = [
    { key: 'new', label: `New ${noun}` },
    { key: 'saved', label: `Saved ${noun}s` },
  ];
  const pages = {
    new: (
      <Page>
        {children}
        <AllowanceNote />
      </Page>
    ),
    saved: (
      <SavedList
        kind={kind}
        onOpen={onOpen}
        empty={{
          title: `No saved ${noun}s yet`,
          message:
            'They are kept here for your colleagues too, and are free to open again.',
          action: { label: 'Ask for one', onPress: () => setTab('new') },
        }}
      />
    ),
  };
  return (
    <Screen title={title} {...(tab === 'new' && footer)}>
      <Tabs tabs={tabs} value={tab} onChange={setTab}>
        {({ key }) => pages[key]}
      </Tabs>
    </Screen>
  );
}
