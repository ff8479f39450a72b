import { statementTotals } from '@nameplate/common/accounts';
import { formatPeriod } from '@nameplate/common/periods';
import { capitalise } from '@nameplate/common/text';
import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Flag from 'lucide-react-native/icons/flag';
import { api } from '../../api/client';
import { AmountRow } from '../../components/AmountRow';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Fact } from '../../components/Facts';
import { Divider, Row } from '../../components/Layout';
import { useFormat } from '../../utils/useFormat';
import { useToggle } from '../../utils/useToggle';

function Agreement({ agreement }) {
  const { date, balance, storeName, agreedByName, hasChanged } = agreement;
  const format = useFormat();
  return (
    <Banner icon={BadgeCheck} tone={hasChanged ? 'waiting' : 'good'}>
      {`Agreed up to ${format.date(date)} at ${format.money(balance)} (${agreedByName}, ${storeName}).`}
      {hasChanged && ' More was entered for that day afterwards.'}
    </Banner>
  );
}

function AgreeButton({ statement: { party, to, closing }, storeId }) {
  const format = useFormat();
  const asking = useToggle();
  const date = to < format.today() ? to : format.today();
  return (
    <>
      <Button
        fill
        kind="soft"
        icon={BadgeCheck}
        label="Mark agreed"
        onPress={asking.open}
      />
      <ConfirmDialog
        toggle={asking}
        icon={BadgeCheck}
        tone="good"
        title={`Agreed up to ${format.date(date)}?`}
        message={`You and ${party.name} both make the balance ${format.money(closing)}. No entry can be backdated into that time.`}
        confirmLabel="Agreed"
        write={() =>
          api.post(`/parties/${party.id}/statement/agree`, { date, storeId })
        }
        done="Statement agreed"
      />
    </>
  );
}

export function StatementSummary({ statement, storeId }) {
  const { party, agreements } = statement;
  const { navigate } = useNavigation();
  const format = useFormat();
  return (
    <Card>
      <Fact
        wide
        label={`${capitalise(party.type)}, ${formatPeriod(statement)}`}
        value={party.name}
        onPress={() => navigate('Party', { id: party.id })}
      />
      <Divider />
      {statementTotals(statement).map(({ amount, ...total }) => (
        <AmountRow key={total.label} value={format.money(amount)} {...total} />
      ))}
      {agreements.map(agreement => (
        <Agreement key={agreement.storeId} agreement={agreement} />
      ))}
      <Row>
        <AgreeButton statement={statement} storeId={storeId} />
        <Button
          fill
          kind="soft"
          icon={Flag}
          label="Opening balance"
          onPress={() => navigate('OpeningBalanceForm', { party })}
        />
      </Row>
    </Card>
  );
}
