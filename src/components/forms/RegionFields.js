import { CURRENCIES } from '@nameplate/common/currencies';
import { searchText, searchWords } from '@nameplate/common/search';
import { rawTimeZones } from '@vvo/tzdb';
import { useSearch } from '../../utils/useSearch';
import { useToggle } from '../../utils/useToggle';
import { SearchSheet } from '../pickers/SearchSheet';
import { PickerBox } from './PickerBox';
import { useField } from './fields';

const CURRENCY_CHOICES = Object.entries(CURRENCIES).map(([id, { name }]) => ({
  id,
  title: name,
  note: id,
}));

const TIME_ZONE_CHOICES = rawTimeZones.map(zone => ({
  id: zone.name,
  title: `${zone.mainCities[0]} (${zone.alternativeName})`,
  note: `${zone.countryName}: ${zone.mainCities.join(', ')}`,
}));

function LongChoiceField({ form, name, label, choices }) {
  const { value, onChange, error } = useField(form, name);
  const sheet = useToggle();
  const search = useSearch();
  const words = searchWords(search.q);
  const data = choices.filter(({ id, title, note }) =>
    words.every(word => searchText(id, title, note).includes(word)),
  );
  return (
    <>
      <PickerBox
        label={label}
        error={error}
        text={choices.find(({ id }) => id === value)?.title ?? value}
        onPress={sheet.open}
      />
      <SearchSheet
        toggle={sheet}
        title={label}
        placeholder="Search"
        search={search}
        query={{ data }}
        rowOf={({ title, note }) => ({ title, note })}
        onPick={choice => onChange(choice.id)}
      />
    </>
  );
}

/** A company's `currency` and `timeZone`. */
export function RegionFields({ form }) {
  return (
    <>
      <LongChoiceField
        form={form}
        name="currency"
        label="Currency"
        choices={CURRENCY_CHOICES}
      />
      <LongChoiceField
        form={form}
        name="timeZone"
        label="Time zone"
        choices={TIME_ZONE_CHOICES}
      />
    </>
  );
}
