import { useState } from 'react';
import { useSession } from '../store/session';
import { optionsOf } from '../utils/options';
import { Dropdown } from './Dropdown';
import { FieldFrame } from './forms/FieldFrame';

/** For a screen that is about one store, even while the app shows all. Give the result to a StoreChoice. */
export function useStoreChoice() {
  const { stores, storeId } = useSession();
  const [chosenId, onChange] = useState(storeId);
  const store = stores.find(({ id }) => id === chosenId) ?? stores[0];
  return { stores, store, onChange };
}

export function StoreChoice({ stores, store, onChange, lockedBecause }) {
  if (stores.length === 1) return null;
  return (
    <FieldFrame label="Store" hint={lockedBecause}>
      <Dropdown
        label="Store"
        options={optionsOf(stores)}
        value={store.id}
        onChange={onChange}
        disabled={Boolean(lockedBecause)}
      />
    </FieldFrame>
  );
}
