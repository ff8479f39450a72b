import { useNavigation } from '@react-navigation/native';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import { ListRow, RowCard } from '../../../components/ListRow';

/** The jumps from a line, in a sheet that `onLeave` closes. */
export function ProductLinks({ productId, onLeave }) {
  const { navigate } = useNavigation();
  function open(screen, params) {
    onLeave();
    navigate(screen, params);
  }
  return (
    <RowCard>
      <ListRow
        icon={Refrigerator}
        title="Product detail"
        onPress={() => open('Product', { id: productId })}
      />
      <ListRow
        icon={PackageSearch}
        title="Stock lookup"
        onPress={() => open('StockLookup', { productId })}
      />
    </RowCard>
  );
}
