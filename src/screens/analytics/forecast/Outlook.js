import { MEASURES } from '@nameplate/common/analytics';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { TableRow } from '../../../components/TableRow';
import { Text } from '../../../components/Text';
import { Bars } from '../../../components/charts/Bars';
import { RangeBars } from '../../../components/charts/RangeBars';
import { useFormat } from '../../../utils/useFormat';
import { ShortList } from '../ShortList';
import { useFigure } from '../useFigure';

const MONTHS_CHARTED_AHEAD = 6;

export function ComingMonths({ forecast: { measure, past, coming, soFar } }) {
  const format = useFormat();
  const figure = useFigure();
  const labelOf = month => format.date(month, 'MMM ’YY');
  // Two amounts of money do not fit on one line.
  const rangeBreak = measure === 'units' ? ' ' : '\n';
  const points = [
    ...past.map(({ month, actual }) => ({
      label: labelOf(month),
      value: Number(actual),
    })),
    ...coming
      .slice(0, MONTHS_CHARTED_AHEAD)
      .map(({ month, expected, low, high }) => ({
        label: labelOf(month),
        value: Number(expected),
        low: Number(low),
        high: Number(high),
      })),
  ];
  return (
    <Card title={`${MEASURES[measure].label} by month`}>
      <RangeBars
        label="Past months, and the coming ones that are listed below"
        points={points}
      />
      <Column>
        <TableRow
          isHeader
          name="Month"
          figures={['Expected', 'Likely range']}
        />
        <ShortList items={coming}>
          {({ month, expected, low, high }, index) => (
            <TableRow
              key={month}
              name={format.date(month, 'MMM YYYY')}
              figures={[
                figure(measure, expected),
                `${figure(measure, low)} to${rangeBreak}${figure(measure, high)}`,
              ]}
              note={index === 0 && `${figure(measure, soFar)} sold so far`}
            />
          )}
        </ShortList>
      </Column>
    </Card>
  );
}

export function Season({ season }) {
  const format = useFormat();
  const points = season.map(({ month, percent }) => ({
    label: format.date(month, 'MMM'),
    value: percent,
  }));
  return (
    <Card title="Seasonal pattern">
      {season.length === 0 ? (
        <Text variant="note">
          None stands out yet. It takes two years of sales to tell a season from
          chance.
        </Text>
      ) : (
        <>
          <Text variant="caption">Percent above or below an average month</Text>
          <Bars
            label={points
              .map(({ label, value }) => `${label} ${value}%`)
              .join(', ')}
            points={points}
          />
        </>
      )}
    </Card>
  );
}
