import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {
  addDays,
  addMonths,
  calendar,
  formatDate,
} from '@nameplate/common/dates';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, size } from '../../theme';
import { useFormat } from '../../utils/useFormat';
import { useToggle } from '../../utils/useToggle';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PickerBox } from './PickerBox';

/** Six weeks from a Monday, so that every month has the same height. */
function weeksAround(firstOfMonth) {
  const daysSinceMonday = (calendar(firstOfMonth).day() + 6) % 7;
  return Array.from({ length: 42 }, (_, index) =>
    addDays(firstOfMonth, index - daysSinceMonday),
  );
}

function Month({ value, today, onChange }) {
  const [first, setFirst] = useState(formatDate(value ?? today, 'YYYY-MM-01'));
  const days = weeksAround(first);
  const colorOf = day =>
    day.slice(0, 7) === first.slice(0, 7) ? colors.text : colors.secondary;
  return (
    <>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => setFirst(addMonths(first, -1))}
        />
        <Text variant="heading" align="center" fill>
          {formatDate(first, 'MMMM YYYY')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          onPress={() => setFirst(addMonths(first, 1))}
        />
      </Row>
      <Row wrap style={styles.grid}>
        {days.slice(0, 7).map(day => (
          <Text
            key={day}
            variant="caption"
            align="center"
            style={styles.column}
          >
            {formatDate(day, 'ddd')}
          </Text>
        ))}
        {days.map(day => (
          <Touchable
            key={day}
            label={formatDate(day, 'D MMMM YYYY')}
            onPress={() => onChange(day)}
            style={[
              styles.column,
              styles.day,
              day === today && styles.today,
              day === value && styles.chosen,
            ]}
          >
            <Text color={day === value ? colors.white : colorOf(day)}>
              {formatDate(day, 'D')}
            </Text>
          </Touchable>
        ))}
      </Row>
    </>
  );
}

/** A date as "YYYY-MM-DD", picked from a calendar. */
export function DateBox({ value, onChange, ...box }) {
  const format = useFormat();
  const sheet = useToggle();
  function choose(day) {
    sheet.close();
    onChange(day);
  }
  return (
    <>
      <PickerBox
        {...box}
        icon={CalendarDays}
        text={value && format.date(value)}
        onPress={sheet.open}
      />
      <Sheet toggle={sheet} title={box.label}>
        <Month value={value} today={format.today()} onChange={choose} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 0 },
  column: { width: '14.28%' },
  day: {
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  today: { borderWidth: 1, borderColor: colors.slate },
  chosen: { backgroundColor: colors.navy },
});
