import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Fact, Facts } from '../../../components/Facts';
import { Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../utils/useFormat';
import { differenceOf } from '../lines/counts';

const SHOWN_AT_FIRST = 10;

function Serials({ label, serials, shown }) {
  if (serials.length === 0) return null;
  const hidden = serials.length - shown;
  return (
    <Fact wide label={label}>
      <Text>
        {serials.slice(0, shown).join(', ')}
        {hidden > 0 && ` and ${hidden} more`}
      </Text>
    </Fact>
  );
}

/** One line of a count's review. `onDoubt` gets what to mark that line of the draft with. */
export function DifferenceCard({ name, line: { seq, qty, outcome }, onDoubt }) {
  const format = useFormat();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const { bookQty, missing = [], found = [], flags } = outcome;
  const difference = differenceOf(outcome, format);
  const doubt = {
    line: seq,
    code: 'count_again',
    message: `Against the book: ${difference.label.toLowerCase()}.`,
  };

  return (
    <Card title={name} aside={<Pill {...difference} />}>
      <Facts>
        <Fact label="Book" value={format.count(bookQty)} />
        <Fact label="Counted" value={format.count(qty)} />
        <Serials label="Missing" serials={missing} shown={shown} />
        <Serials label="Found" serials={found} shown={shown} />
      </Facts>
      {flags.slice(0, shown).map(({ message }) => (
        <Banner key={message} icon={Flag}>
          {message}
        </Banner>
      ))}
      <Row>
        {[missing, found, flags].some(list => list.length > shown) && (
          <Button
            fill
            kind="soft"
            label="Show all"
            onPress={() => setShown(Infinity)}
          />
        )}
        <Button
          fill
          kind="soft"
          label="Check this line"
          onPress={() => onDoubt(doubt)}
        />
      </Row>
    </Card>
  );
}
