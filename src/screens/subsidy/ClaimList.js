import { STAGE_LABELS } from '@nameplate/common/subsidy';
import { useNavigation } from '@react-navigation/native';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { useList, useRecord } from '../../api/queries';
import { Card } from '../../components/Card';
import { Fact, Facts } from '../../components/Facts';
import { FigureCard } from '../../components/FigureCard';
import { PagedList } from '../../components/PagedList';
import { useFormat } from '../../utils/useFormat';
import { ProgressFact } from './ProgressFact';
import { StagePill } from './StagePill';

const TOTAL_LABELS = { ...STAGE_LABELS, rejected: 'Rejected, not owed' };

function Totals({ storeId, onStage }) {
  const format = useFormat();
  const { data: totals } = useRecord('/subsidy-orders/totals', { storeId });
  if (!totals) return null;
  return (
    <FigureCard label="The scheme still owes" amount={totals.owed}>
      <Facts>
        {totals.stages.map(({ stage, count, amount }) => (
          <Fact
            key={stage}
            label={`${TOTAL_LABELS[stage]} · ${format.count(count)}`}
            value={format.money(amount)}
            tone={stage === 'rejected' && count > 0 && 'bad'}
            onPress={() => onStage(stage)}
          />
        ))}
      </Facts>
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
export function ClaimList({ filter, onStage, onAdd }) {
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
          'Enter a subsidy while making a sale, or claim on one that is posted.',
        action: { label: 'Choose a sale', onPress: onAdd },
      }}
    >
      {claim => <ClaimCard claim={claim} />}
    </PagedList>
  );
}
