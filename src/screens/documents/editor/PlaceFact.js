import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import { dotted } from '@nameplate/common/prose';
import { Button } from '../../../components/Button';
import { SelectBox } from '../../../components/forms/SelectBox';
import { Sheet } from '../../../components/Sheet';
import { useEdit } from '../../../store/editor';
import { movedTo, withFields } from '../../../store/editor/draft';
import { useSession } from '../../../store/session';
import { optionsOf } from '../../../utils/options';
import { useToggle } from '../../../utils/useToggle';
import { HeadingFact } from './HeadingFact';

/** Warehouses outside the document's store also name their own. */
export const warehouseOptions = (warehouses, ownStoreId) =>
  warehouses.map(({ id, name, storeId, storeName }) => ({
    value: id,
    label: storeId === ownStoreId ? name : `${storeName} · ${name}`,
  }));

export function PlaceFact({ draft }) {
  const edit = useEdit();
  const sheet = useToggle();
  const { stores, warehouses } = useSession();
  const ofStore = id => warehouses.filter(({ storeId }) => storeId === id);
  const store = stores.find(({ id }) => id === draft.storeId);
  const warehouse = warehouses.find(({ id }) => id === draft.warehouseId);
  const hasStores = stores.length > 1;
  const isCrossStore = warehouse?.storeId !== draft.storeId;
  const place = dotted(hasStores && warehouse?.storeName, warehouse?.name);

  function chooseStore(storeId) {
    edit(movedTo, ofStore(storeId)[0]);
    edit(withFields, { isStoreChosen: true });
  }

  return (
    <>
      <HeadingFact
        field="warehouseId"
        label={draft.type === 'transfer' ? 'From' : 'Warehouse'}
        value={place || 'Choose'}
        onPress={sheet.open}
      />
      {isCrossStore && (
        <HeadingFact
          field="storeId"
          label="Sold by"
          value={store?.name}
          onPress={sheet.open}
        />
      )}
      <Sheet
        toggle={sheet}
        title={hasStores ? 'Store and warehouse' : 'Warehouse'}
      >
        {hasStores && (
          <SelectBox
            label="Store"
            options={optionsOf(stores.filter(({ isActive }) => isActive))}
            value={draft.storeId}
            onChange={chooseStore}
          />
        )}
        <SelectBox
          label="Warehouse"
          hint={
            isCrossStore &&
            'The selling store will owe the other for the goods.'
          }
          options={warehouseOptions(
            DOCUMENT_TYPES[draft.type].anyWarehouse
              ? warehouses
              : ofStore(draft.storeId),
            draft.storeId,
          )}
          value={draft.warehouseId}
          onChange={warehouseId =>
            edit(withFields, { warehouseId, isStoreChosen: true })
          }
        />
        <Button label="Done" onPress={sheet.close} />
      </Sheet>
    </>
  );
}
