import { AGE_BANDS, ageBandOf } from '@nameplate/common/accounts';
import { daysBetween } from '@nameplate/common/dates';
import { isPositive } from '@nameplate/common/money';
import { countOf } from '@nameplate/common/text';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useList, useRecord } from '../../../api/queries';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { ChoiceChips } from '../../../components/Chips';
import { Fact, Facts } from '../../../components/Facts';
import { Column } from '../../../components/Layout';
import { PagedList } from '../../../components/PagedList';
import { Pill } from '../../../components/Pill';
import { SearchBox } from '../../../components/SearchBox';
import { useFormat } from '../../../utils/useFormat';
import { useSearch } from '../../../utils/useSearch';
import { AgeingCard } from './AgeingCard';

const WORDS = {
  customer: {
    owedLabel: 'Customers owe us',
    creditLabel: 'Their deposits and credit',
    title: 'No customer owes anything',
    message: 'A sale that is not paid in full shows here.',
  },
  supplier: {
    owedLabel: 'We owe suppliers',
    creditLabel: 'Our advances and credit',
    title: 'Every supplier is paid',
    message: 'A purchase that is not paid in full shows here.',
  },
};

const BAND_TONES = ['good', 'waiting', 'waiting', 'bad'];
const BAND_OPTIONS = [
  { label: 'Any age', value: null },
  ...AGE_BANDS.map(({ label }, value) => ({ label, value })),
];

function AgePill({ since }) {
  const format = useFormat();
  if (!since) return <Pill label="In credit" />;
  const days = daysBetween(since, format.today());
  return (
    <Pill
      tone={BAND_TONES[ageBandOf(days)]}
      label={days > 0 ? countOf(days, 'day') : 'Today'}
    />
  );
}

function DebtCard({ debt: { id, name, phone, owed, credit, owedSince } }) {
  const { navigate } = useNavigation();
  const format = useFormat();
  const ifAny = amount => isPositive(amount) && format.money(amount);
  return (
    <Card
      lead={<Avatar name={name} />}
      title={name}
      aside={<AgePill since={owedSince} />}
      onPress={() => navigate('Statement', { partyId: id, since: owedSince })}
    >
      <Facts>
        <Fact label="Unpaid" value={ifAny(owed)} />
        <Fact label="Credit" value={ifAny(credit)} />
        <Fact label="Phone" value={phone} />
      </Facts>
    </Card>
  );
}

export function DebtsTab({ type, storeId }) {
  const { title, message, ...labels } = WORDS[type];
  const search = useSearch();
  const [band, setBand] = useState(null);
  const { data: ageing } = useRecord('/debts/ageing', { type, storeId });
  const debts = useList('/debts', { type, storeId, band, q: search.q });
  const isFiltered = Boolean(search.q) || band !== null;
  const hasAny = ageing && [ageing.owed, ageing.credit].some(isPositive);

  return (
    <PagedList
      query={debts}
      isFiltered={hasAny && isFiltered}
      empty={{ icon: CircleCheck, tone: 'good', title, message }}
      header={
        hasAny && (
          <Column gap="sm">
            <AgeingCard ageing={ageing} {...labels} />
            <SearchBox placeholder="Name or phone" {...search.box} />
            <ChoiceChips
              options={BAND_OPTIONS}
              value={band}
              onChange={setBand}
            />
          </Column>
        )
      }
    >
      {debt => <DebtCard debt={debt} />}
    </PagedList>
  );
}
