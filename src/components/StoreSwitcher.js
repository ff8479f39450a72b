import { updateSession, useSession } from '../store/session';
import { optionsOf } from '../utils/options';
import { Dropdown } from './Dropdown';

const ALL = { value: 'all', label: 'All stores' };

/** Chooses the store that the whole app shows. */
export function StoreSwitcher({ onNavy }) {
  const { stores, storeId } = useSession();
  if (stores.length === 1) return null;
  return (
    <Dropdown
      label="Store"
      onNavy={onNavy}
      options={[ALL, ...optionsOf(stores)]}
      value={storeId ?? ALL.value}
      onChange={value =>
        updateSession({ storeId: value === ALL.value ? null : value })
      }
    />
  );
}
