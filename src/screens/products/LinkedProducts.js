import { useNavigation } from '@react-navigation/native';
import { ListRow, RowCard } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';

export function LinkedProducts({ title, links }) {
  const { push } = useNavigation();
  if (links.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <RowCard>
        {links.map(({ productId, name, qty }) => (
          <ListRow
            key={productId}
            title={name}
            value={qty && `× ${qty}`}
            onPress={() => push('Product', { id: productId })}
          />
        ))}
      </RowCard>
    </>
  );
}
