import { LineChart } from 'react-native-chart-kit/v2';
import { chartColors } from '../../theme';
import { ChartFrame } from './ChartFrame';
import { Legend } from './Legend';

const [blue, , , , , grey] = chartColors;

const SERIES = [
  { yKey: 'before', color: grey, strokeWidth: 2, strokeDasharray: [4, 5] },
  { yKey: 'value', color: blue, strokeWidth: 3, area: true },
];

/** A line over a dashed one to compare it with, for `points` of `{ label, value, before }`. */
export function Lines({ points, name, nameBefore, ...frame }) {
  return (
    <>
      <ChartFrame {...frame}>
        {shared => (
          <LineChart
            {...shared}
            data={points}
            xKey="label"
            series={SERIES}
            curve="monotone"
            labelStrategy="skip"
            labelMinGap={20}
            legend={false}
            showDots={false}
            showHorizontalGridLines
          />
        )}
      </ChartFrame>
      <Legend
        entries={[
          { label: name, color: blue },
          { label: nameBefore, color: grey },
        ]}
      />
    </>
  );
}
