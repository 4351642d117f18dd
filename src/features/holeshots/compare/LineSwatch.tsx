import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../../theme/theme';
import { DASH_PATTERNS, type ChartSeries } from '../../../ui/charts/chartGeometry';

const WIDTH = 28;
const HEIGHT = 6;

const LINE_STYLES = [
  { color: 'primary', dash: 'solid' },
  { color: 'waypoint', dash: 'dashed' },
  { color: 'good', dash: 'dotted' },
] as const;

/** Runs differ in pattern as well as in color. */
export function getLineStyle(runIndex: number): Required<Pick<ChartSeries, 'color' | 'dash'>> {
  return LINE_STYLES[runIndex] ?? LINE_STYLES[0];
}

export function LineSwatch({ runIndex }: { runIndex: number }): ReactElement {
  const { colors } = useTheme();
  const { color, dash } = getLineStyle(runIndex);
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Line
          x1={2}
          x2={WIDTH - 2}
          y1={HEIGHT / 2}
          y2={HEIGHT / 2}
          stroke={colors[color]}
          strokeWidth={3}
          strokeDasharray={DASH_PATTERNS[dash]}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
