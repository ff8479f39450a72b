import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import { unique } from '@nameplate/common/lists';
import { capitalise } from '@nameplate/common/text';
import { ButtonPair } from '../../../components/ButtonPair';
import { ChoiceChips } from '../../../components/Chips';
import { Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { DateBox } from '../../../components/forms/DateBox';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { PickerBox } from '../../../components/forms/PickerBox';
import { PartyPicker } from '../../../components/pickers/PartyPicker';
import { ProductPicker } from '../../../components/pickers/ProductPicker';
import { useToggle } from '../../../utils/useToggle';
import { STATUSES } from '../standing';

function statusOptions({ types }) {
  const staysOpen = types.some(type => DOCUMENT_TYPES[type].staysOpen);
  const waiting = staysOpen ? ['open', 'overdue'] : [];
  const options = ['draft', ...waiting, 'posted', 'voided'].map(value => ({
    value,
    label: STATUSES[value].label,
  }));
  return [{ label: 'Any' }, ...options];
}

function PartyFilter({ type, party, onPick }) {
  const picking = useToggle();
  const isOfType = (party?.type ?? type) === type;
  return (
    <>
      <PickerBox
        label={capitalise(type)}
        text={isOfType && party?.name}
        placeholder="Anyone"
        onPress={picking.open}
      />
      <PartyPicker
        toggle={picking}
        type={type}
        noneLabel="Anyone"
        onPick={onPick}
      />
    </>
  );
}

function ProductFilter({ product, onPick }) {
  const picking = useToggle();
  return (
    <>
      <PickerBox
        label="Product"
        text={product?.name}
        placeholder="Any"
        onPress={picking.open}
      />
      <ProductPicker
        toggle={picking}
        filter={{ status: 'all' }}
        onPick={onPick}
      />
    </>
  );
}

export function FilterSheet({ toggle, tab, filters, onChange, onClear }) {
  const { status, from, to, party, product } = filters;
  const partyTypes = unique(tab.types.map(type => DOCUMENT_TYPES[type].party));
  const day = { fill: true, placeholder: 'Any day' };
  return (
    <Sheet toggle={toggle} title="Filters">
      <FieldFrame label="Status">
        <ChoiceChips
          wrap
          options={statusOptions(tab)}
          value={status}
          onChange={value => onChange({ status: value })}
        />
      </FieldFrame>
      <Row>
        <DateBox
          {...day}
          label="From"
          value={from}
          onChange={date => onChange({ from: date, to: to < date ? date : to })}
        />
        <DateBox
          {...day}
          label="To"
          value={to}
          onChange={date =>
            onChange({ to: date, from: from > date ? date : from })
          }
        />
      </Row>
      {partyTypes.filter(Boolean).map(type => (
        <PartyFilter
          key={type}
          type={type}
          party={party}
          onPick={picked => onChange({ party: picked })}
        />
      ))}
      <ProductFilter
        product={product}
        onPick={picked => onChange({ product: picked })}
      />
      <ButtonPair
        secondary={{ label: 'Clear', onPress: onClear }}
        primary={{ label: 'Done', onPress: toggle.close }}
      />
    </Sheet>
  );
}
