import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useList } from '../../api/queries';
import { SearchSheet } from '../../components/pickers/SearchSheet';
import { useFormat } from '../../utils/useFormat';
import { useSearch } from '../../utils/useSearch';

export function SalePicker({ toggle, storeId, onPick }) {
  const format = useFormat();
  const search = useSearch();
  const filter = { type: 'sale', status: 'posted', storeId, q: search.q };
  return (
    <SearchSheet
      toggle={toggle}
      title="Choose the sale"
      placeholder="Number, customer or serial"
      search={search}
      query={useList('/documents', filter, { enabled: toggle.isOpen })}
      empty={{
        icon: ShoppingCart,
        title: 'No sales yet',
        message: 'Sell a product that is marked as eligible first.',
      }}
      rowOf={sale => ({
        title: sale.partyName ?? 'Walk-in',
        note: sale.number,
        value: format.money(sale.total),
      })}
      onPick={onPick}
    />
  );
}
