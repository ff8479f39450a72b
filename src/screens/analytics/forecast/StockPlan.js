import { RESTOCK_DAYS, SLOW_MONTHS } from '@nameplate/common/analytics';
import { dotted } from '@nameplate/common/prose';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Divider, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../utils/useFormat';
import { ShortList } from '../ShortList';

function ProductList({
  title,
  about,
  whenEmpty,
  list: { count, items },
  factsOf,
  asideOf,
}) {
  const { push } = useNavigation();
  const format = useFormat();
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card>
        <Text variant="note">
          {count === 0 ? whenEmpty : about}
          {count > items.length &&
            ` These are the first ${items.length} of ${format.count(count)}.`}
        </Text>
        <ShortList items={items}>
          {item => (
            <Column key={item.productId}>
              <Divider />
              <Row>
                <Column fill>
                  <ListRow
                    title={`${item.name}\u00A0›`}
                    note={dotted(
                      `${format.count(item.available)} available`,
                      ...factsOf(item),
                    )}
                    aside={null}
                    onPress={() => push('Product', { id: item.productId })}
                  />
                </Column>
                {asideOf(item)}
              </Row>
            </Column>
          )}
        </ShortList>
      </Card>
    </>
  );
}

export function StockPlan({ forecast: { method, restock, slowStock } }) {
  const { push } = useNavigation();
  const format = useFormat();
  if (method === 'none' && restock.count + slowStock.count === 0) return null;
  return (
    <>
      <ProductList
        title="To restock"
        about={`Enough for open pre-orders and the next ${RESTOCK_DAYS} days, with some to spare.`}
        whenEmpty={`Stock covers open pre-orders and the next ${RESTOCK_DAYS} days.`}
        list={restock}
        factsOf={({ promised, expected }) => [
          promised > 0 && `${format.count(promised)} promised`,
          `${format.count(Number(expected))} expected`,
        ]}
        asideOf={({ qty, promised, available }) => (
          <Pill
            label={`Buy ${format.count(qty)}`}
            tone={promised > available ? 'bad' : 'waiting'}
          />
        )}
      />
      <ProductList
        title="Slow stock"
        about={`More than is likely to sell in ${SLOW_MONTHS} months.`}
        whenEmpty="Nothing is sitting on the shelf for too long."
        list={slowStock}
        factsOf={({ soldInYear, value }) => [
          `${format.count(soldInYear)} sold in a year`,
          value && `${format.shortMoney(value)} tied up`,
        ]}
        asideOf={({ productId }) => (
          <Button
            kind="soft"
            label="Promote"
            onPress={() => push('Marketing', { productId })}
          />
        )}
      />
    </>
  );
}
