import { dotted } from '@nameplate/common/prose';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { useList } from '../../api/queries';
import { ChoiceChips } from '../../components/Chips';
import { Column } from '../../components/Layout';
import { SectionTitle } from '../../components/SectionTitle';
import { useSession } from '../../store/session';
import { useFormat } from '../../utils/useFormat';
import { UnitList } from './UnitRows';

const FILTERS = [
  { label: 'On hand', value: { onHand: true } },
  { label: 'Faulty', value: { onHand: true, status: 'returned' } },
  { label: 'On loan', value: { status: 'loaned' } },
  { label: 'Sold', value: { status: 'sold' } },
  { label: 'All', value: null },
];

/** A product's serial units, under whatever its children show. */
export function ProductUnits({ productId, onRefresh, children }) {
  const { stores, warehouses } = useSession();
  const format = useFormat();
  const [filter, setFilter] = useState(FILTERS[0].value);
  const query = useList('/serials', { productId, ...filter });
  const refetch = () => Promise.all([query.refetch(), onRefresh()]);

  const whereabouts = unit =>
    dotted(
      stores.find(({ id }) => id === unit.storeId)?.name,
      warehouses.find(({ id }) => id === unit.warehouseId)?.name,
      unit.soldAt && format.date(unit.soldAt),
    );

  return (
    <UnitList
      query={{ ...query, refetch }}
      noteOf={whereabouts}
      empty={{ icon: ScanBarcode, title: 'No such units' }}
      header={
        <Column gap="sm">
          {children}
          <Column>
            <SectionTitle>Serial units</SectionTitle>
            <ChoiceChips
              options={FILTERS}
              value={filter}
              onChange={setFilter}
            />
          </Column>
        </Column>
      }
    />
  );
}
