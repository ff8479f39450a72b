import { DOCUMENT_TYPES, priceFieldOf } from '@nameplate/common/documentTypes';
import { capitalise } from '@nameplate/common/text';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { Fact, Facts } from '../../components/Facts';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useSession } from '../../store/session';
import { useFormat } from '../../utils/useFormat';
import { NOBODY, progressOf, statusOf, titleOf } from './standing';

/** A draft opens in the editor. */
export const openDocument = (navigation, { id, number }) =>
  navigation.push(number ? 'Document' : 'DocumentEditor', { id });

export function ProgressFact({ document }) {
  const progress = progressOf(document, useFormat());
  if (!progress) return null;
  return (
    <Fact label={progress.label}>
      <ProgressBar fraction={progress.fraction} />
    </Fact>
  );
}

/** An item of `GET /documents`, which it opens. A draft on this phone may carry a `refusal`. */
export function DocumentCard({ document }) {
  const navigation = useNavigation();
  const format = useFormat();
  const hasStores = useSession(session => session.stores.length > 1);
  const { party, walkIn } = DOCUMENT_TYPES[document.type];
  const { storeName, toStoreName } = document;
  const namesStores = hasStores || (toStoreName && toStoreName !== storeName);
  const place = (store, warehouse) =>
    namesStores && warehouse ? `${store} · ${warehouse}` : warehouse;

  return (
    <Card
      title={titleOf(document)}
      aside={<Pill {...statusOf(document, format.today())} />}
      onPress={() => openDocument(navigation, document)}
    >
      <Facts>
        {party ? (
          <Fact
            label={capitalise(party)}
            value={
              document.partyName ?? (walkIn ? NOBODY[party] : 'Not chosen')
            }
          />
        ) : (
          <Fact label="Date" value={format.dateTime(document.savedAt)} />
        )}
        {priceFieldOf(document) ? (
          <Fact label="Total" value={format.money(document.total)} />
        ) : (
          <Fact label="Quantity" value={format.count(document.qty)} />
        )}
        <Fact
          label={document.toWarehouseName ? 'From' : 'Warehouse'}
          value={place(storeName, document.warehouseName)}
        />
        <Fact label="To" value={place(toStoreName, document.toWarehouseName)} />
        <ProgressFact document={document} />
        {party && !document.number && (
          <Fact label="Saved" value={format.dateTime(document.savedAt)} />
        )}
      </Facts>
      {document.refusal && <Text tone="bad">{document.refusal.message}</Text>}
    </Card>
  );
}
