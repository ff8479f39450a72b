import { BarChart } from 'react-native-chart-kit/v2';
import { G, Path, Rect } from 'react-native-svg';
import { chartColors, colors } from '../../theme';
import { ChartFrame } from './ChartFrame';
import { Legend } from './Legend';

const [blue, , amber] = chartColors;

const LEGEND = [
  { label: 'Sold', color: blue },
  { label: 'Expected', color: amber },
  { label: 'Likely range', color: colors.navy },
];

// The library lays each bar out up to `top`, which gives the scale for the rest.
function drawBar({ bar: { raw, x, width, height, baselineY } }) {
  const yOf = value =>
    baselineY - (raw.top ? (value * height) / Math.abs(raw.top) : 0);
  const isEstimate = raw.high !== undefined;
  const tick = value => `M${x + width / 4} ${yOf(value)}h${width / 2}`;
  return (
    <G>
      <Rect
        x={x}
        y={Math.min(yOf(raw.value), baselineY)}
        width={width}
        height={Math.abs(baselineY - yOf(raw.value))}
        rx={3}
        fill={isEstimate ? amber : blue}
      />
      {isEstimate && (
        <Path
          d={`M${x + width / 2} ${yOf(raw.low)}V${yOf(raw.high)}${tick(raw.low)}${tick(raw.high)}`}
          stroke={colors.navy}
          strokeWidth={1.5}
        />
      )}
    </G>
  );
}

/** Bars for `points` of `{ label, value }`. One with a `low` and a `high` is an estimate. */
export function RangeBars({ points, ...frame }) {
  return (
    <>
      <ChartFrame height={200} {...frame}>
        {shared => (
          <BarChart
            {...shared}
            data={points.map(point => ({
              ...point,
              top: point.high ?? point.value,
            }))}
            xKey="label"
            yKey="top"
            yTickCount={4}
            barWidthRatio={0.8}
            renderBar={drawBar}
          />
        )}
      </ChartFrame>
      <Legend entries={LEGEND} />
    </>
  );
}
