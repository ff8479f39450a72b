import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Fact, Facts } from '../../components/Facts';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useFormat } from '../../utils/useFormat';
import { stateOf, warrantyOf } from './units';

export function UnitFacts({ unit }) {
  const { navigate } = useNavigation();
  const format = useFormat();
  return (
    <Card style={styles.card}>
      <ListRow
        title={`${unit.productName}\u00A0›`}
        aside={<Pill {...stateOf(unit)} />}
        onPress={() => navigate('Product', { id: unit.productId })}
      />
      <Facts>
        <Fact
          label={unit.status === 'loaned' ? 'On loan to' : 'Owner'}
          value={unit.customerName}
          onPress={() => navigate('Party', { id: unit.customerId })}
        />
        <Fact
          label={unit.soldAt ? 'Sold by' : 'Store'}
          value={unit.storeName}
        />
        <Fact label="Warehouse" value={unit.warehouseName} />
        {unit.soldAt && (
          <>
            <Fact label="Sold on" value={format.date(unit.soldAt)} />
            <Fact label="Warranty" {...warrantyOf(unit, format)} />
          </>
        )}
      </Facts>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, gap: 0 },
});
