import { entryTitle } from '@nameplate/common/accounts';
import { isPositive } from '@nameplate/common/money';
import { dotted } from '@nameplate/common/prose';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { size } from '../../theme';
import { useFormat } from '../../utils/useFormat';
import { iconOf, useCauseLink } from './causes';

function Entry({ entry, isDebt }) {
  const { date, amount, balance, cause, detail } = entry;
  const format = useFormat();
  const linkTo = useCauseLink();
  const isGain = isPositive(amount) && !isDebt;
  const about = dotted(!isDebt && cause?.name, detail);
  return (
    <Card onPress={linkTo(cause)}>
      <Row>
        <IconTile icon={iconOf(cause)} side={size.tile} />
        <Column fill>
          <Text variant="strong">{entryTitle(entry)}</Text>
          {Boolean(about) && <Text variant="caption">{about}</Text>}
        </Column>
        <Column>
          <Text variant="strong" align="right" tone={isGain && 'good'}>
            {isGain && '+'}
            {format.money(amount)}
          </Text>
          {Boolean(balance) && (
            <Text variant="caption" align="right">
              Balance {format.money(balance)}
            </Text>
          )}
        </Column>
      </Row>
      <Text variant="caption">
        {dotted(
          format.date(date),
          entry.isElsewhere ? 'At another store' : cause?.number,
        )}
      </Text>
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
