import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Divider, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useSession } from '../../store/session';
import { useFormat } from '../../utils/useFormat';
import { setAsideText, stockByStore } from './places';

function Line({ variant, name, note, figures }) {
  return (
    <Column>
      <Row align="flex-start">
        <Text variant={variant} fill>
          {name}
        </Text>
        {figures.map((figure, column) => (
          <Text key={column} variant={variant} style={styles.figure}>
            {figure}
          </Text>
        ))}
      </Row>
      {Boolean(note) && (
        <Text variant="caption" tone="waiting">
          {note}
        </Text>
      )}
    </Column>
  );
}

function Place({ place, ...line }) {
  const { count } = useFormat();
  return (
    <Line
      name={place.name}
      note={setAsideText(place)}
      figures={[count(place.qty), count(place.available)]}
      {...line}
    />
  );
}

function StoreLines({ store }) {
  const [first, ...others] = store.places;
  if (others.length === 0) {
    const name = (
      <>
        {store.name} <Text variant="note">· {first.name}</Text>
      </>
    );
    return <Place variant="strong" place={first} name={name} />;
  }
  return (
    <>
      <Place variant="strong" place={store} />
      {store.places.map(place => (
        <Place key={place.id} variant="note" place={place} />
      ))}
    </>
  );
}

/** A product's quantities by store and warehouse. */
export function StockTable({ product }) {
  const stores = stockByStore(product, useSession());
  if (stores.length === 0) return <Text variant="note">0 on hand</Text>;
  return (
    <Column gap="xs">
      <Line
        variant="caption"
        name="Store and warehouse"
        figures={['On hand', 'Available']}
      />
      {stores.map(store => (
        <Fragment key={store.id}>
          <Divider />
          <StoreLines store={store} />
        </Fragment>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { minWidth: 56, textAlign: 'right' },
});
