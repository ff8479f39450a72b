import { useNavigation } from '@react-navigation/native';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import { useList } from '../../api/queries';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { Text } from '../../components/Text';
import { useFormat } from '../../utils/useFormat';
import { useSearch } from '../../utils/useSearch';
import { UnitList, UnitRows } from '../stock/UnitRows';
import { warrantyOf } from '../stock/units';
import { FirstFew } from './FirstFew';

const NO_UNITS = 'No serial units yet';

function ProductAndWarranty({ unit }) {
  const { sentence, tone } = warrantyOf(unit, useFormat());
  if (!sentence) return unit.productName;
  return (
    <>
      {`${unit.productName}\n`}
      <Text variant="caption" tone={tone}>
        {sentence}
      </Text>
    </>
  );
}

const noteOf = unit => <ProductAndWarranty unit={unit} />;

export function OwnedUnits({ customer }) {
  const { navigate } = useNavigation();
  return (
    <FirstFew
      title="Units owned"
      path="/serials"
      params={{ customerId: customer.id, limit: 4 }}
      all={{
        label: 'All units',
        onPress: () => navigate('OwnedUnits', { customer }),
      }}
      emptyText={NO_UNITS}
    >
      {units => <UnitRows units={units} noteOf={noteOf} />}
    </FirstFew>
  );
}

export function OwnedUnitsScreen({ route }) {
  const { customer } = route.params;
  const { q, box } = useSearch();
  const query = useList('/serials', { customerId: customer.id, q });
  return (
    <Screen
      title={`Units of ${customer.name}`}
      toolbar={<SearchBox placeholder="Part of a serial" {...box} />}
    >
      <UnitList
        query={query}
        noteOf={noteOf}
        isFiltered={Boolean(q)}
        empty={{ icon: Refrigerator, title: NO_UNITS }}
      />
    </Screen>
  );
}
