import X from 'lucide-react-native/icons/x';
import { Chip, ChipRow } from '../../../components/Chips';
import { useFormat } from '../../../utils/useFormat';
import { STATUSES } from '../standing';

function periodOf({ from, to }, { date }) {
  if (!to) return from && `From ${date(from)}`;
  if (!from) return `Until ${date(to)}`;
  return from === to ? date(from) : `${date(from)} to ${date(to)}`;
}

/** A chip for each filter in force, which lifts it. */
export function ActiveFilters({ filters, onChange }) {
  const chips = [
    {
      label: periodOf(filters, useFormat()),
      lifted: { from: undefined, to: undefined },
    },
    { label: STATUSES[filters.status]?.label, lifted: { status: undefined } },
    { label: filters.party?.name, lifted: { party: undefined } },
    { label: filters.product?.name, lifted: { product: undefined } },
  ].filter(chip => chip.label);
  if (chips.length === 0) return null;
  return (
    <ChipRow>
      {chips.map(({ label, lifted }) => (
        <Chip
          key={label}
          isSelected
          icon={X}
          label={label}
          onPress={() => onChange(lifted)}
        />
      ))}
    </ChipRow>
  );
}
