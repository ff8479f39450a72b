import { useNavigation } from '@react-navigation/native';
import { ListRow, RowCard } from '../../components/ListRow';
import { ProductIcon } from '../../components/ProductIcon';
import { SectionTitle } from '../../components/SectionTitle';
import { useFigure } from './useFigure';

export function BestSellers({ title = 'Best sellers', products }) {
  const { push } = useNavigation();
  const figure = useFigure();
  if (products.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <RowCard>
        {products.map(({ key, name, sales, units }) => (
          <ListRow
            key={key}
            lead={<ProductIcon product={{ name }} />}
            title={name}
            note={`${figure('units', units.now)} sold, against ${Number(units.before) ? figure('units', units.before) : 'none'} before`}
            value={figure('sales', sales.now)}
            onPress={() => push('Product', { id: key })}
          />
        ))}
      </RowCard>
    </>
  );
}
