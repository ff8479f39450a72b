import { fold } from '@nameplate/common/text';
import { Chip, ChipRow } from '../../components/Chips';
import { Column } from '../../components/Layout';
import { TextField } from '../../components/forms/fields';

const MOST_SUGGESTIONS = 12;

/** Free text, with the `known` values a tap away so that one spelling prevails. */
export function SuggestingField({ form, name, label, known = [] }) {
  const typed = form.watch(name).trim();
  const suggestions = known
    .filter(text => text !== typed && fold(text).includes(fold(typed)))
    .slice(0, MOST_SUGGESTIONS);
  return (
    <Column>
      <TextField form={form} name={name} label={label} />
      <ChipRow>
        {suggestions.map(text => (
          <Chip
            key={text}
            label={text}
            onPress={() => form.setValue(name, text, { shouldDirty: true })}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
