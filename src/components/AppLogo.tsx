import type { ReactNode } from 'react';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

const BACKGROUND = '#0C1710';
const GREEN = '#30D158';
const RACK_UNITS = [
  { y: 284, color: '#F5F5F7' },
  { y: 448, color: '#F5F5F7' },
  { y: 612, color: GREEN },
];

/** The app icon, as in `assets/icon.svg`. */
export function AppLogo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 1024 1024">
      <Rect
        x={12}
        y={12}
        width={1000}
        height={1000}
        rx={250}
        fill={BACKGROUND}
        stroke="#1D3A25"
        strokeWidth={24}
      />
      <Path
        d="M208 346 374 512 208 678"
        fill="none"
        stroke={GREEN}
        strokeWidth={92}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {RACK_UNITS.map(({ y, color }) => (
        <G key={y}>
          <Rect x={492} y={y} width={368} height={128} rx={40} fill={color} />
          <Circle cx={792} cy={y + 64} r={24} fill={BACKGROUND} />
        </G>
      ))}
    </Svg>
  );
}
