import { portion, sumOf } from '@nameplate/common/money';
import { Card } from '../../components/Card';
import { Fact, Facts } from '../../components/Facts';
import { Divider } from '../../components/Layout';
import { useFormat } from '../../utils/useFormat';
import { StockTable } from './StockTable';

function Worth({ product }) {
  const format = useFormat();
  const value = sumOf(product.stock, 'value');
  return (
    <>
      <Divider />
      <Facts>
        <Fact
          label="Average cost"
          value={format.money(portion(value, 1, product.qty))}
        />
        <Fact label="Stock value" value={format.money(value)} />
      </Facts>
    </>
  );
}

/** Where a product is and, for those who are sent cost, what it is worth. */
export function StockCard({ product }) {
  const isValued = product.stock.some(level => level.qty > 0 && level.value);
  return (
    <Card>
      <StockTable product={product} />
      {isValued && <Worth product={product} />}
    </Card>
  );
}
