import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX } from 'd3-shape';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { RADIUS } from '../../../theme/metrics';
import { createThemedStyles, useTheme } from '../../../theme/theme';

const PADDING_FRACTION = 0.15;
const FILL_OPACITY = 0.16;

interface SparklineProps {
  /** At equal intervals. */
  speedsMps: readonly number[];
  /** The top of the scale, so that a run that missed it ends lower. */
  targetSpeedMps: number;
  /** The part of the width that the line takes, in (0, 1]. */
  lengthFraction?: number;
  width: number;
  height: number;
}

/** Decorative: its row says the same in words. */
export function Sparkline({
  speedsMps,
  targetSpeedMps,
  lengthFraction = 1,
  width,
  height,
}: SparklineProps): ReactElement {
  const { colors } = useTheme();
  const padding = height * PADDING_FRACTION;
  const endX = padding + lengthFraction * (width - 2 * padding);
  const getX = scaleLinear([0, speedsMps.length - 1], [padding, endX]);
  const getY = scaleLinear([0, Math.max(targetSpeedMps, max(speedsMps) ?? 0)], [height - padding, padding]);
  const buildArea = area<number>(
    (_speed, index) => getX(index),
    getY(0),
    (speed) => getY(speed),
  ).curve(curveMonotoneX);

  return (
    <View aria-hidden style={useStyles().tile}>
      <Svg width={width} height={height}>
        <Path d={buildArea(speedsMps) ?? ''} fill={colors.primary} fillOpacity={FILL_OPACITY} />
        <Path
          d={buildArea.lineY1()(speedsMps) ?? ''}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <Circle cx={endX} cy={getY(speedsMps.at(-1) ?? 0)} r={4} fill={colors.waypoint} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { backgroundColor: colors.tint, borderRadius: RADIUS.thumbnail },
}));
