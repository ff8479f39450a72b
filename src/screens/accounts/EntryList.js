import { entryTitle } from '@nameplate/common/accounts';
import { isPositive } from '@nameplate/common/money';
import { dotted } from '@nameplate/common/prose';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { useFormat } from '../../utils/useFormat';
import { useCauseLink } from './causes';

function Entry({ entry, isDebt }) {
  const { date, amount, balance, cause, detail } = entry;
  const format = useFormat();
  const linkTo = useCauseLink();
  const isGain = isPositive(amount) && !isDebt;
  const about = dotted(!isDebt && cause?.name, detail);
  return (
    <Card onPress={linkTo(cause)}>
      <Column gap="xs">
        <Row align="flex-start">
          <Text variant="strong" fill>
            {entryTitle(entry)}
            <Text variant="caption">{`  ${format.date(date)}`}</Text>
          </Text>
          <Text variant="strong" tone={isGain && 'good'}>
            {isGain && '+'}
            {format.money(amount)}
          </Text>
        </Row>
        {Boolean(about) && <Text>{about}</Text>}
        <Row>
          <Text variant="caption">
            {entry.isElsewhere ? 'At another store' : cause?.number}
          </Text>
          {Boolean(balance) && (
            <Text variant="caption" align="right" fill>
              Balance {format.money(balance)}
            </Text>
          )}
        </Row>
      </Column>
    </Card>
  );
}

/** A journal's entries, each opening what wrote it. Where they make up a debt, more is no gain. */
export function EntryList({ isDebt, empty, ...list }) {
  return (
    <PagedList
      empty={{
        icon: ReceiptText,
        title: 'Nothing in this period',
        message: 'Try other dates.',
        ...empty,
      }}
      {...list}
    >
      {entry => <Entry entry={entry} isDebt={isDebt} />}
    </PagedList>
  );
}
