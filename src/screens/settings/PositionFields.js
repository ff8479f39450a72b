import { ROLE_LABELS, isHeadquarters } from '@nameplate/common/roles';
import { Card } from '../../components/Card';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { ChoiceField, useField } from '../../components/forms/fields';
import { useSession } from '../../store/session';
import { optionsFrom } from '../../utils/options';
import { ROLE_HINTS } from './positions';

const ROLES = optionsFrom(ROLE_LABELS);

function StoresField({ form }) {
  const stores = useSession(session => session.stores);
  const { value: chosen, onChange, error } = useField(form, 'storeIds');
  return (
    <FieldFrame label="Works in" error={error}>
      {stores.map(({ id, name }) => (
        <SwitchRow
          key={id}
          label={name}
          value={chosen.includes(id)}
          onChange={isOn =>
            onChange(
              isOn ? [...chosen, id] : chosen.filter(other => other !== id),
            )
          }
        />
      ))}
    </FieldFrame>
  );
}

/** A person's `role` and `storeIds`. */
export function PositionFields({ form }) {
  const role = form.watch('role');
  return (
    <Card>
      <ChoiceField
        form={form}
        name="role"
        label="Role"
        options={ROLES}
        hint={ROLE_HINTS[role]}
      />
      {!isHeadquarters({ role }) && <StoresField form={form} />}
    </Card>
  );
}
