import { portion, sumOf } from '@nameplate/common/money';
import { seesCost } from '@nameplate/common/roles';
import { Card } from '../../components/Card';
import { Fact, Facts } from '../../components/Facts';
import { Divider } from '../../components/Layout';
import { useSession } from '../../store/session';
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

/** Where a product is and, for those who see cost, what it is worth. */
export function StockCard({ product }) {
  const user = useSession(session => session.user);
  return (
    <Card>
      <StockTable product={product} />
      {seesCost(user) && product.qty > 0 && <Worth product={product} />}
    </Card>
  );
}
