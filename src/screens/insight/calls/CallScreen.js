import { OUTCOMES } from '@nameplate/common/insight';
import { dotted } from '@nameplate/common/prose';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRecord } from '../../../api/queries';
import { ListRow, RowCard } from '../../../components/ListRow';
import { Page } from '../../../components/Page';
import { Screen } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { Loaded } from '../../../components/States';
import { AllowanceNote } from '../../../components/ai/AllowanceNote';
import { useFormat } from '../../../utils/useFormat';
import { AppliancesCard } from '../AppliancesCard';
import { ContactCard } from './ContactCard';
import { Suggestions } from './Suggestions';
import { soleOf, useSuggestionSteps } from './useSuggestionSteps';

function EarlierCalls({ contacts }) {
  const format = useFormat();
  return (
    <>
      <SectionTitle>Earlier calls</SectionTitle>
      <RowCard>
        {contacts.map(({ id, outcome, note, createdAt, createdByName }) => (
          <ListRow
            key={id}
            title={OUTCOMES[outcome].label}
            note={dotted(format.date(createdAt), createdByName, note)}
          />
        ))}
      </RowCard>
    </>
  );
}

/** All that is needed to ring one customer. The suggestion of the `kind` that was tapped comes first. */
export function CallScreen({ route, navigation: { navigate } }) {
  const { customerId, storeId, kind } = route.params;
  const query = useRecord(`/ai/customers/${customerId}/calls`, { storeId });
  const suggestions = [...(query.data?.suggestions ?? [])].sort(
    (a, b) => (b.kind === kind) - (a.kind === kind),
  );

  return (
    <Screen
      title="Call a customer"
      {...useSuggestionSteps(soleOf(suggestions))}
    >
      <Page onRefresh={query.refetch}>
        <Loaded query={query}>
          {({ customer, appliances, contacts }) => (
            <>
              <ContactCard customer={customer} />
              <Suggestions customer={customer} suggestions={suggestions} />
              <AppliancesCard appliances={appliances} />
              {contacts.length > 0 && <EarlierCalls contacts={contacts} />}
              <RowCard>
                <ListRow
                  icon={Sparkles}
                  title="Analyse this customer"
                  note="Tastes, rhythm and chance of buying"
                  onPress={() => navigate('Insight', { customerId })}
                />
              </RowCard>
              <AllowanceNote />
            </>
          )}
        </Loaded>
      </Page>
    </Screen>
  );
}
