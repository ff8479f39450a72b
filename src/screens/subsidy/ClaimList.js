import { STAGE_LABELS } from '@nameplate/common/subsidy';
import { countOf } from '@nameplate/common/text';
import { useNavigation } from '@react-navigation/native';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import BadgeX from 'lucide-react-native/icons/badge-x';
import { useList, useRecord } from '../../api/queries';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Fact, Facts } from '../../components/Facts';
import { FigureCard } from '../../components/FigureCard';
import { PagedList } from '../../components/PagedList';
import { useFormat } from '../../utils/useFormat';
import { ProgressFact } from './ProgressFact';
import { StagePill } from './StagePill';

function Totals({ storeId, onStage }) {
  const format = useFormat();
  const { data: totals } = useRecord('/subsidy-orders/totals', { storeId });
  if (!totals) return null;
  const rejected = totals.stages.find(({ stage }) => stage === 'rejected');
  return (
    <FigureCard label="The scheme still owes" amount={totals.owed}>
      <Facts>
        {totals.stages
          .filter(row => row !== rejected)
          .map(({ stage, count, amount }) => (
            <Fact
              key={stage}
              label={`${STAGE_LABELS[stage]} · ${format.count(count)}`}
              value={format.money(amount)}
              onPress={() => onStage(stage)}
            />
          ))}
      </Facts>
      {rejected.count > 0 && (
        <Banner icon={BadgeX} tone="bad" onPress={() => onStage('rejected')}>
          {`${countOf(rejected.count, 'rejected claim')} to decide: ${format.money(rejected.amount)}`}
        </Banner>
      )}
    </FigureCard>
  );
}

function ClaimCard({ claim }) {
  const { navigate } = useNavigation();
  const format = useFormat();
  return (
    <Card
      title={claim.documentNumber}
      aside={<StagePill stage={claim.stage} />}
      onPress={() => navigate('Subsidy', { id: claim.id })}
    >
      <Facts>
        <Fact label="Customer" value={claim.customerName} />
        <Fact label="Subsidy" value={format.money(claim.subsidyAmount)} />
        <Fact label="Reference" value={claim.applicationRef ?? 'None'} />
        <ProgressFact stage={claim.stage} />
      </Facts>
    </Card>
  );
}

/** The claims that pass a `filter`, under the totals while it lets all of them through. */
export function ClaimList({ filter, onStage }) {
  const { status, storeId, q } = filter;
  const claims = useList('/subsidy-orders', filter);
  const showsAll = !status && !q && claims.data?.length > 0;
  return (
    <PagedList
      query={claims}
      isFiltered={Boolean(q)}
      header={showsAll && <Totals storeId={storeId} onStage={onStage} />}
      empty={{
        icon: BadgePercent,
        title: status ? `No ${status} claims` : 'No claims yet',
        message:
          'Enter a subsidy while making a sale, or tap + to claim on one that is posted.',
      }}
    >
      {claim => <ClaimCard claim={claim} />}
    </PagedList>
  );
}
