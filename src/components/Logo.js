import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../theme';

/** A rating plate with its barcode and one rivet. */
export function Logo({ width }) {
  return (
    <Svg width={width} height={width * 0.75} viewBox="0 0 48 36">
      <Rect
        x={1.5}
        y={1.5}
        width={45}
        height={33}
        rx={7}
        fill="none"
        stroke={colors.white}
        strokeWidth={3}
      />
      <Path
        d="M10 10h3v16h-3zM16 10h4v16h-4zM23 10h2v16h-2zM28 10h3v16h-3z"
        fill={colors.white}
      />
      <Circle cx={37.5} cy={12.5} r={2.8} fill={colors.amber} />
    </Svg>
  );
}
