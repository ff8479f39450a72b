import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { Fact, Facts } from '../../components/Facts';
import { useFormat } from '../../utils/useFormat';
import { warrantyOf } from './units';

export function UnitFacts({ unit }) {
  const { navigate } = useNavigation();
  const format = useFormat();
  return (
    <Card>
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
