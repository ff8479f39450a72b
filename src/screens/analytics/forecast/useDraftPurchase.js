import { pick } from '@nameplate/common/lists';
import { useNavigation } from '@react-navigation/native';
import { v4 as uuid } from 'uuid';
import { api } from '../../../api/client';
import { useSave } from '../../../api/useSave';
import { useSession } from '../../../store/session';

/** What several stores need is delivered to the first. The editor can change that. */
function deliveryPlace(forecast) {
  const { stores, warehouses } = useSession.getState();
  const storeId =
    forecast.storeId ?? (stores.find(store => store.isActive) ?? stores[0]).id;
  const { id } = warehouses.find(warehouse => warehouse.storeId === storeId);
  return { storeId, warehouseId: id };
}

/** Saves a forecast's restock list as a draft purchase, and opens it. */
export function useDraftPurchase() {
  const { push } = useNavigation();
  return useSave(
    forecast =>
      api.put(`/documents/${uuid()}`, {
        type: 'purchase',
        ...deliveryPlace(forecast),
        lines: forecast.restock.items.map(item =>
          pick(item, ['productId', 'qty']),
        ),
      }),
    {
      done: 'Draft saved',
      onSuccess: ({ id }) => push('DocumentEditor', { id }),
    },
  );
}
