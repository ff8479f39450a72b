import { newParty } from '@nameplate/common/schemas/parties';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { addParty } from '../../api/parties';
import { useList } from '../../api/queries';
import { useSave } from '../../api/useSave';
import { useSearch } from '../../utils/useSearch';
import { useToggle } from '../../utils/useToggle';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Row } from '../Layout';
import { Sheet } from '../Sheet';
import { TextField } from '../forms/fields';
import { useSchemaForm } from '../forms/useSchemaForm';
import { SearchSheet } from './SearchSheet';

function QuickPartyForm({ type, searched = '', onAdded }) {
  const field = /^[\d\s+-]+$/.test(searched) ? 'phone' : 'name';
  const form = useSchemaForm(newParty, {
    type,
    name: '',
    phone: '',
    address: '',
    [field]: searched,
  });
  const save = useSave(addParty, { form, onSuccess: onAdded });
  return (
    <>
      <TextField form={form} name="name" label="Name" autoCapitalize="words" />
      <TextField form={form} name="phone" label="Phone" inputMode="tel" />
      <TextField form={form} name="address" label="Address" />
      <Button label={`Add ${type}`} {...save.button} />
    </>
  );
}

/** Picks or adds a customer or supplier. With `noneLabel` it also offers nobody, and picks null. */
export function PartyPicker({
  toggle,
  type = 'customer',
  storeId,
  noneLabel,
  onPick,
}) {
  const search = useSearch();
  const adding = useToggle();
  const query = useList(
    '/parties',
    { q: search.q, type, storeId },
    { enabled: toggle.isOpen },
  );

  function pick(party) {
    toggle.close();
    adding.close();
    onPick(party);
  }
  function startAdding() {
    toggle.close();
    adding.open();
  }

  return (
    <>
      <SearchSheet
        toggle={toggle}
        title={`Choose a ${type}`}
        placeholder="Name or phone"
        search={search}
        query={query}
        empty={{
          icon: Users,
          title: `No ${type}s yet`,
          message: 'Add the first one above.',
        }}
        rowOf={party => ({
          lead: <Avatar name={party.name} />,
          title: party.name,
          note: party.phone,
        })}
        onPick={pick}
      >
        <Row>
          <Button
            fill
            kind="soft"
            icon={UserPlus}
            label={`New ${type}`}
            onPress={startAdding}
          />
          {Boolean(noneLabel) && (
            <Button
              fill
              kind="soft"
              label={noneLabel}
              onPress={() => pick(null)}
            />
          )}
        </Row>
      </SearchSheet>
      <Sheet toggle={adding} title={`New ${type}`}>
        <QuickPartyForm type={type} searched={search.q} onAdded={pick} />
      </Sheet>
    </>
  );
}
