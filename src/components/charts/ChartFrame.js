import { useState } from 'react';
import { View } from 'react-native';
import { chartColors, colors, fonts } from '../../theme';

const theme = {
  background: colors.white,
  plotBackground: colors.white,
  grid: colors.line,
  axis: colors.line,
  text: colors.text,
  mutedText: colors.secondary,
  series: chartColors,
  typography: {
    fontFamily: fonts.regular,
    axisLabelSize: 12,
    legendLabelSize: 12,
  },
};

const MAGNITUDES = [
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'k'],
];

function axisLabel(value) {
  const [unit, suffix] = MAGNITUDES.find(
    ([least]) => Math.abs(value) >= least,
  ) ?? [1, ''];
  return Number((value / unit).toFixed(2)) + suffix;
}

/** Measures its width, and gives `children` the props that every chart-kit chart shares. */
export function ChartFrame({ label, height = 170, children }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <View aria-hidden>
        {width > 0 &&
          children({ width, height, theme, formatYLabel: axisLabel })}
      </View>
    </View>
  );
}
