import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import { useList } from '../../api/queries';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Fact, Facts } from '../../components/Facts';
import { PagedList } from '../../components/PagedList';
import { Pill } from '../../components/Pill';
import { RoundButton } from '../../components/RoundButton';
import { useSession } from '../../store/session';
import { BalanceFact } from './BalanceFact';

const EMPTY = {
  customer: {
    icon: Users,
    title: 'No customers yet',
    message: 'See what each one bought, owns and owes.',
  },
  supplier: {
    icon: Truck,
    title: 'No suppliers yet',
    message: 'See what you bought from each one, and what you owe.',
  },
};

export function PartyList({ type, q }) {
  const { navigate } = useNavigation();
  const storeId = useSession(session => session.storeId);
  const query = useList('/parties', { q, type, storeId });
  const isFiltered = Boolean(q);
  const add = {
    label: `Add a ${type}`,
    onPress: () => navigate('PartyForm', { type }),
  };
  return (
    <>
      <PagedList
        query={query}
        isFiltered={isFiltered}
        empty={{ ...EMPTY[type], action: add }}
      >
        {party => (
          <Card
            lead={<Avatar name={party.name} />}
            title={party.name}
            aside={
              !party.sharedAcrossStores && (
                <Pill tone="quiet" label="Not shared" />
              )
            }
            onPress={() => navigate('Party', { id: party.id })}
          >
            <Facts>
              <Fact label="Phone" value={party.phone || 'None'} />
              <BalanceFact party={party} />
            </Facts>
          </Card>
        )}
      </PagedList>
      {(isFiltered || query.data?.length > 0) && (
        <RoundButton icon={Plus} {...add} />
      )}
    </>
  );
}
