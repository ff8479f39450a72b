import { isManager } from '@nameplate/common/roles';
import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { Banner } from '../../components/Banner';
import { ListRow, RowCard } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { SectionTitle } from '../../components/SectionTitle';
import { EmptyState, Loaded } from '../../components/States';
import { useSession } from '../../store/session';
import { FaultyGoods } from './FaultyGoods';
import { SerialCorrection } from './SerialCorrection';
import { Timeline } from './Timeline';
import { UnitFacts } from './UnitFacts';
import { UnitPlate } from './UnitPlate';
import { isFaulty } from './units';

function Relatives({ title, units }) {
  const { push } = useNavigation();
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <RowCard>
        {units.map(({ serial, productName }) => (
          <ListRow
            key={serial}
            title={serial}
            note={productName}
            onPress={() => push('SerialTrace', { serial })}
          />
        ))}
      </RowCard>
    </>
  );
}

export function Trace({ query, onCorrected }) {
  const user = useSession(session => session.user);
  const manages = unit =>
    isManager(user) && user.storeIds.includes(unit.storeId);

  if (query.error?.status === 404)
    return (
      <EmptyState
        icon={SearchX}
        title="Not found"
        message={query.error.message}
      />
    );
  return (
    <Loaded query={query}>
      {unit => (
        <Page onRefresh={query.refetch}>
          <UnitPlate unit={unit} />
          <UnitFacts unit={unit} />
          {manages(unit) && isFaulty(unit) && !unit.parentId && (
            <FaultyGoods goods={unit} />
          )}
          {unit.insideOf && (
            <Relatives title="Part of" units={[unit.insideOf]} />
          )}
          {unit.parts.length > 0 && (
            <Relatives title="Inside it" units={unit.parts} />
          )}
          <SectionTitle>History</SectionTitle>
          {unit.isPartial ? (
            <Banner icon={CloudOff}>Its history needs a connection.</Banner>
          ) : (
            <Timeline events={unit.events} />
          )}
          {manages(unit) && (
            <SerialCorrection
              key={unit.serial}
              unit={unit}
              onCorrected={onCorrected}
            />
          )}
        </Page>
      )}
    </Loaded>
  );
}
