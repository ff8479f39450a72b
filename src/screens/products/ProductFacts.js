import { countOf } from '@nameplate/common/text';
import { Card } from '../../components/Card';
import { Fact, Facts } from '../../components/Facts';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { ProductIcon } from '../../components/ProductIcon';
import { useFormat } from '../../utils/useFormat';
import { StockPill } from '../stock/StockPill';

const traitsOf = product =>
  [
    product.serialTracked && 'Serial-tracked',
    product.isAccessory && 'Accessory',
    product.components.length > 0 && 'Bundle',
  ].filter(Boolean);

export function ProductFacts({ product }) {
  const format = useFormat();
  const { cost, warrantyMonths, lowStockLevel } = product;
  const traits = traitsOf(product);
  return (
    <Card
      lead={<ProductIcon product={product} />}
      title={product.name}
      aside={<StockPill product={product} />}
    >
      <Facts>
        <Fact
          label={`Price per ${product.unit}`}
          value={format.money(product.price)}
        />
        <Fact label="Usual cost" value={cost && format.money(cost)} />
        <Fact label="Category" value={product.category} />
        <Fact label="Brand" value={product.brand} />
        <Fact label="Model" value={product.model} />
        <Fact label="SKU" value={product.sku} />
        <Fact label="Barcode" value={product.barcode} />
        <Fact
          label="Warranty"
          value={warrantyMonths > 0 && countOf(warrantyMonths, 'month')}
        />
        <Fact
          label="Low-stock level"
          value={lowStockLevel > 0 && format.count(lowStockLevel)}
        />
        <Fact
          label="Trade-in subsidy"
          value={
            product.subsidyEligible && (product.subsidyCategory || 'Eligible')
          }
        />
      </Facts>
      {traits.length > 0 && (
        <Row wrap>
          {traits.map(trait => (
            <Pill key={trait} label={trait} />
          ))}
        </Row>
      )}
    </Card>
  );
}
