import Plus from 'lucide-react-native/icons/plus';
import { Card } from '../../components/Card';
import { Fact, Facts } from '../../components/Facts';
import { Page } from '../../components/Page';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { useSession } from '../../store/session';

export function StoresScreen({ navigation: { navigate } }) {
  const stores = useSession(session => session.stores);
  return (
    <Screen
      title="Stores"
      roundButton={{
        icon: Plus,
        label: 'Add a store',
        onPress: () => navigate('StoreForm'),
      }}
    >
      <Page>
        {stores.map(store => (
          <Card
            key={store.id}
            title={store.name}
            aside={
              store.isActive ? (
                <Pill tone="good" label="Active" />
              ) : (
                <Pill tone="quiet" label="Inactive" />
              )
            }
            onPress={() => navigate('StoreForm', { store })}
          >
            <Facts>
              <Fact label="Code" value={store.code} />
              <Fact label="Phone" value={store.phone} />
              <Fact wide label="Address" value={store.address} />
            </Facts>
          </Card>
        ))}
      </Page>
    </Screen>
  );
}
