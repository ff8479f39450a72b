import { DOCUMENT_TYPES, priceFieldOf } from '@nameplate/common/documentTypes';
import { isPositive, subtract, times } from '@nameplate/common/money';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { Banner } from '../../../components/Banner';
import { Column } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { isCount } from '../../../store/editor/lines';
import { useFormat } from '../../../utils/useFormat';
import { LineHeading } from '../lines/LineHeading';
import { LineFrame } from '../lines/LineList';
import { Tag, TagRow } from '../lines/Tags';
import { differenceOf } from '../lines/counts';
import { SerialLinks } from './SerialLinks';

function remainderOf(document, { qty, leftQty }, { count }) {
  if (DOCUMENT_TYPES[document.type].staysOpen)
    return document.isOpen && `${count(leftQty)} left`;
  return leftQty < qty && `${count(qty - leftQty)} returned`;
}

function notesOf(document, line, format) {
  const { qty, unitPrice, discount, outcome } = line;
  const { count, money } = format;
  return [
    priceFieldOf(document) && `${count(qty)} × ${money(unitPrice)}`,
    isPositive(discount) && `${money(discount)} off`,
    isCount(document) &&
      outcome &&
      `Book ${count(outcome.bookQty)}, counted ${count(qty)}`,
    remainderOf(document, line, format),
    line.faulty && 'Faulty',
  ];
}

function Figure({ document, line: { qty, unitPrice, discount, outcome } }) {
  const format = useFormat();
  if (priceFieldOf(document)) {
    const amount = subtract(times(unitPrice, qty), discount);
    return <Text variant="strong">{format.money(amount)}</Text>;
  }
  if (isCount(document) && outcome)
    return <Pill {...differenceOf(outcome, format)} />;
  return <Text variant="strong">{format.count(qty)}</Text>;
}

/** A bundle's parts, or what a count found amiss. */
function Outcome({ parts = [], missing = [], found = [], flags = [] }) {
  const navigation = useNavigation();
  function linkOf({ serial, documentId }) {
    if (serial) return () => navigation.navigate('SerialTrace', { serial });
    return (
      documentId && (() => navigation.push('Document', { id: documentId }))
    );
  }
  return (
    <>
      {parts.length > 0 && (
        <TagRow>
          <Text variant="caption">Parts</Text>
          {parts.map(({ productId, name, qty }) => (
            <Tag
              key={productId}
              text={`${qty} × ${name}`}
              onPress={() => navigation.navigate('Product', { id: productId })}
            />
          ))}
        </TagRow>
      )}
      <SerialLinks label="Missing" tone="bad" serials={missing} />
      <SerialLinks label="Found" tone="neutral" serials={found} />
      <Column gap="xs">
        {flags.map(flag => (
          <Banner key={flag.message} icon={Flag} onPress={linkOf(flag)}>
            {flag.message}
          </Banner>
        ))}
      </Column>
    </>
  );
}

export function PostedLine({ document, line, onOpen }) {
  const notes = notesOf(document, line, useFormat());
  return (
    <LineFrame
      seq={line.seq}
      heading={
        <LineHeading
          product={line.product}
          notes={notes}
          onPress={() => onOpen(line)}
        />
      }
      aside={<Figure document={document} line={line} />}
    >
      <SerialLinks serials={line.serials} />
      {line.outcome && <Outcome {...line.outcome} />}
      <SerialLinks label="Part serials" serials={line.componentSerials} />
    </LineFrame>
  );
}
