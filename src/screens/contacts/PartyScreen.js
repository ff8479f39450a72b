import { isManager } from '@nameplate/common/roles';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRecord } from '../../api/queries';
import { queryClient } from '../../api/queryClient';
import { Page } from '../../components/Page';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { useSession } from '../../store/session';
import { DocumentCard } from '../documents/DocumentCard';
import { CustomerJobs } from '../jobs/CustomerJobs';
import { FirstFew } from './FirstFew';
import { OwnedUnits } from './OwnedUnits';
import { PartyFacts } from './PartyFacts';

const DEALINGS = {
  customer: { title: 'Customer', payLabel: 'Take a payment', type: 'sale' },
  supplier: { title: 'Supplier', payLabel: 'Pay', type: 'purchase' },
};

/** The Screen's title and buttons. */
function frameFor(party, user, navigate) {
  const { id, name } = party;
  const { title, payLabel, type } = DEALINGS[party.type];
  return {
    title,
    action: {
      icon: Pencil,
      label: `Edit ${party.type}`,
      onPress: () => navigate('PartyForm', { party }),
    },
    secondary: isManager(user) && {
      label: payLabel,
      onPress: () => navigate('PaymentForm', { partyId: id }),
    },
    primary: {
      label: `New ${type}`,
      onPress: () =>
        navigate('DocumentEditor', { start: { type, party: { id, name } } }),
    },
  };
}

function Dealings({ party: { id, name, type }, navigate }) {
  const party = { id, name };
  return (
    <>
      {type === 'customer' && <OwnedUnits customer={party} />}
      <FirstFew
        title="Purchase history"
        path="/documents"
        params={{ partyId: id, limit: 3 }}
        all={{
          label: 'All documents',
          onPress: () => navigate('Documents', { party }),
        }}
        emptyText="No documents yet"
      >
        {documents =>
          documents.map(document => (
            <DocumentCard key={document.id} document={document} />
          ))
        }
      </FirstFew>
      {type === 'customer' && <CustomerJobs customer={party} />}
    </>
  );
}

export function PartyScreen({ route, navigation: { navigate } }) {
  const user = useSession(session => session.user);
  const query = useRecord(`/parties/${route.params.id}`);
  return (
    <Screen
      title="Contact"
      {...(query.data && frameFor(query.data, user, navigate))}
    >
      <Loaded query={query}>
        {party => (
          <Page onRefresh={() => queryClient.invalidateQueries()}>
            <PartyFacts party={party} />
            <Dealings party={party} navigate={navigate} />
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}
