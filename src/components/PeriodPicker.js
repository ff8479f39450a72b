import {
  commonPeriods,
  formatPeriod,
  isSamePeriod,
} from '@nameplate/common/periods';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useFormat } from '../utils/useFormat';
import { useToggle } from '../utils/useToggle';
import { Button } from './Button';
import { Chip, ChipRow } from './Chips';
import { Sheet } from './Sheet';
import { DateBox } from './forms/DateBox';

/** Moving one end past the other takes the other along, so no period runs backwards. */
function PickedDates({ initial, onPick }) {
  const [{ from, to }, setPeriod] = useState(initial);
  return (
    <>
      <DateBox
        label="From"
        value={from}
        onChange={day => setPeriod({ from: day, to: day > to ? day : to })}
      />
      <DateBox
        label="To"
        value={to}
        onChange={day => setPeriod({ from: day < from ? day : from, to: day })}
      />
      <Button label="Show these dates" onPress={() => onPick({ from, to })} />
    </>
  );
}

/** Chooses a `{ from, to }`. The first chip picks any dates; the rest are common periods. */
export function PeriodPicker({ value, onChange }) {
  const format = useFormat();
  const sheet = useToggle();
  const common = commonPeriods(format.today());
  const isPicked = !common.some(({ period }) => isSamePeriod(period, value));

  function pick(period) {
    sheet.close();
    onChange(period);
  }

  return (
    <>
      <ChipRow>
        <Chip
          icon={CalendarDays}
          role="radio"
          label={isPicked ? formatPeriod(value) : 'Dates'}
          isSelected={isPicked}
          onPress={sheet.open}
        />
        {common.map(({ label, period }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={isSamePeriod(period, value)}
            onPress={() => onChange(period)}
          />
        ))}
      </ChipRow>
      <Sheet toggle={sheet} title="Pick dates">
        <PickedDates initial={value} onPick={pick} />
      </Sheet>
    </>
  );
}
