import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, G, Path } from 'react-native-svg';

interface Props {
  centrePx: number;
  /** Innermost first. */
  ringsPx: number[];
  radiusPx: number;
}

export function RadarRings({ centrePx, ringsPx, radiusPx }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={centrePx * 2} height={centrePx * 2} aria-hidden>
      <G transform={`translate(${centrePx} ${centrePx})`}>
        <Circle r={radiusPx} fill={colors.surface} />
        <Path
          d={`M${-radiusPx} 0H${radiusPx}M0 ${-radiusPx}V${radiusPx}`}
          stroke={colors.outlineVariant}
        />
        {ringsPx.map((ringPx) => (
          <Circle key={ringPx} r={ringPx} fill="none" stroke={colors.outline} />
        ))}
        <Circle r={3} fill={colors.primary} />
      </G>
    </Svg>
  );
}
