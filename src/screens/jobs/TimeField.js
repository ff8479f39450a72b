import { calendar, instantAt, localTime } from '@nameplate/common/dates';
import Clock from 'lucide-react-native/icons/clock';
import { ChoiceChips } from '../../components/Chips';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { DateBox } from '../../components/forms/DateBox';
import { PickerBox } from '../../components/forms/PickerBox';
import { useField } from '../../components/forms/fields';
import { useFormat } from '../../utils/useFormat';
import { useToggle } from '../../utils/useToggle';
import { FIRST_VISIT } from './visitingHours';

const HALF_HOURS = Array.from({ length: 35 }, (_, index) => {
  const time = calendar(0)
    .hour(6)
    .add(index * 30, 'minute')
    .format('HH:mm');
  return { value: time, label: time };
});

/** An instant, picked as a date and a time in the company's zone. */
export function TimeField({ form, name }) {
  const format = useFormat();
  const { timeZone } = format;
  const { value, onChange, error } = useField(form, name);
  const sheet = useToggle();
  const [date, time] = value ? localTime(value, timeZone).split('T') : [];
  const set = (day, clock) => onChange(instantAt(`${day}T${clock}`, timeZone));

  function chooseTime(clock) {
    sheet.close();
    set(date ?? format.today(), clock);
  }

  return (
    <Row align="flex-start">
      <DateBox
        fill
        label="Date"
        value={date}
        error={error}
        onChange={day => set(day, time ?? FIRST_VISIT)}
      />
      <PickerBox
        fill
        label="Time"
        icon={Clock}
        text={time}
        onPress={sheet.open}
      />
      <Sheet toggle={sheet} title="Time">
        <ChoiceChips
          wrap
          options={HALF_HOURS}
          value={time}
          onChange={chooseTime}
        />
      </Sheet>
    </Row>
  );
}
