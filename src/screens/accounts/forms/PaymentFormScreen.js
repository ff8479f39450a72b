import { ZERO, isZero } from '@nameplate/common/money';
import { useState } from 'react';
import { useRecord } from '../../../api/queries';
import { FormLoader } from '../../../components/forms/FormLoader';
import { SelectBox } from '../../../components/forms/SelectBox';
import { useFormat } from '../../../utils/useFormat';
import { PaymentForm } from './PaymentForm';
import { useActiveStores } from './fields';

/** Each store keeps its own debts, so the form starts at one where the party has a balance. */
function AtStore({ party, start }) {
  const format = useFormat();
  const stores = useActiveStores().stores.filter(
    store => party.sharedAcrossStores || store.id === party.storeId,
  );
  const balanceAt = store =>
    party.balances.find(own => own.storeId === store.id)?.balance ?? ZERO;
  const hasBalance = store => !isZero(balanceAt(store));
  const options = stores.map(store => ({
    value: store.id,
    label: `${store.name} · ${format.money(balanceAt(store))}`,
  }));
  const [storeId, setStoreId] = useState(
    start.storeId ?? (stores.find(hasBalance) ?? stores[0])?.id,
  );
  // Not cached, since the amount offered must be what is due now.
  const query = useRecord(
    `/parties/${party.id}/open-items`,
    { storeId },
    { gcTime: 0 },
  );

  return (
    <FormLoader title="Payment" query={query}>
      {open => (
        <PaymentForm
          key={storeId}
          party={party}
          storeId={storeId}
          open={open}
          documentId={start.documentId}
        >
          {stores.length > 1 && (
            <SelectBox
              label="Store"
              hint="Each store keeps its own balance."
              options={options}
              value={storeId}
              onChange={setStoreId}
            />
          )}
        </PaymentForm>
      )}
    </FormLoader>
  );
}

export function PaymentFormScreen({ route }) {
  return (
    <FormLoader
      title="Payment"
      query={useRecord(`/parties/${route.params.partyId}`)}
    >
      {party => <AtStore party={party} start={route.params} />}
    </FormLoader>
  );
}
