import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { Fragment } from 'react';
import { catchUp } from '../../api/background';
import { Page } from '../../components/Page';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { EmptyState } from '../../components/States';
import { entriesIn, useDrafts } from '../../store/drafts';
import { CopyCard } from './CopyCard';
import { EntryCard } from './EntryCard';
import { UnsentPartyCard } from './UnsentPartyCard';

export function OutboxScreen() {
  const drafts = useDrafts();
  const cardsIn = state =>
    entriesIn(state, drafts).map(entry => (
      <EntryCard key={entry.draft.id} entry={entry} />
    ));
  const sections = Object.entries({
    'Needs your attention': cardsIn('refused'),
    'Waiting to post': cardsIn('queued'),
    'New contacts': Object.values(drafts.parties).map(unsent => (
      <UnsentPartyCard key={unsent.party.id} {...unsent} />
    )),
    'Drafts on this phone': cardsIn('editing'),
  }).filter(([, cards]) => cards.length > 0);

  return (
    <Screen title="Outbox">
      <Page onRefresh={catchUp}>
        <CopyCard />
        {sections.map(([title, cards]) => (
          <Fragment key={title}>
            <SectionTitle>{title}</SectionTitle>
            {cards}
          </Fragment>
        ))}
        {sections.length === 0 && (
          <EmptyState
            icon={CloudCheck}
            title="Nothing is waiting"
            message="What you save without a connection stays here until it is posted."
          />
        )}
      </Page>
    </Screen>
  );
}
