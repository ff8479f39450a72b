import { isPositive } from '@nameplate/common/money';
import { AmountRow } from '../../../components/AmountRow';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { useDraftField } from '../../../store/editor';
import { isCount } from '../../../store/editor/lines';
import { useFormat } from '../../../utils/useFormat';
import { AmountBox } from './AmountBox';

export function TotalsCard({ draft, figures }) {
  const format = useFormat();
  const discount = useDraftField('discount');
  const subsidy = useDraftField('subsidyAmount');
  const takesDiscount = draft.type !== 'sale_return' && !isCount(draft);
  const takesSubsidy =
    draft.type === 'sale' && [figures.eligible, subsidy.value].some(isPositive);
  return (
    <Card>
      {takesDiscount && (
        <>
          <AmountRow label="Subtotal" value={format.money(figures.subtotal)} />
          <Row align="flex-start">
            <AmountBox fill label="Discount" {...discount} />
            {takesSubsidy && (
              <AmountBox
                fill
                label="Subsidy"
                hint={`${format.money(figures.eligible)} eligible`}
                {...subsidy}
              />
            )}
          </Row>
        </>
      )}
      <AmountRow isTotal label="Total" value={format.money(figures.total)} />
    </Card>
  );
}
