import { useNavigation } from '@react-navigation/native';
import { ListRow, RowCard } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Pill } from '../../components/Pill';
import { stateOf } from './units';

/** Serials with their states. Each opens its trace. */
export function UnitRows({ units, noteOf = unit => unit.productName }) {
  const { navigate } = useNavigation();
  return (
    <RowCard>
      {units.map(unit => (
        <ListRow
          key={unit.id}
          title={unit.serial}
          note={noteOf(unit)}
          aside={<Pill {...stateOf(unit)} />}
          onPress={() => navigate('SerialTrace', { serial: unit.serial })}
        />
      ))}
    </RowCard>
  );
}

/** The same for every page of a `/serials` query. It takes a PagedList's props. */
export function UnitList({ noteOf, ...list }) {
  return (
    <PagedList {...list}>
      {unit => <UnitRows units={[unit]} noteOf={noteOf} />}
    </PagedList>
  );
}
