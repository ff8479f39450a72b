import { useState } from 'react';
import { useSession } from '../store/session';
import { optionsOf } from '../utils/options';
import { SelectBox } from './forms/SelectBox';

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
    <SelectBox
      label="Store"
      hint={lockedBecause}
      options={optionsOf(stores)}
      value={store.id}
      onChange={onChange}
      disabled={Boolean(lockedBecause)}
    />
  );
}
