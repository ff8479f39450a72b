import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { colors } from '../../theme';
import { ChartFrame } from './ChartFrame';

const drawBar = ({ bar, fill, radius }) => (
  <Rect
    x={bar.x}
    y={bar.y}
    width={bar.width}
    height={bar.height}
    rx={radius}
    fill={bar.raw.isCurrent ? colors.navy : fill}
  />
);

/** Upright bars for `points` of `{ label, value, isCurrent }`. */
export function Bars({ points, ...frame }) {
  return (
    <ChartFrame {...frame}>
      {shared => (
        <BarChart
          {...shared}
          data={points}
          xKey="label"
          yKey="value"
          yTickCount={4}
          barWidthRatio={0.5}
          renderBar={drawBar}
        />
      )}
    </ChartFrame>
  );
}
