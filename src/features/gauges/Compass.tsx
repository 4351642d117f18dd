import { range } from 'd3-array';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { normalizeSignedDegrees } from '../../lib/geo/coordinates';
import { useTheme } from '../../theme/theme';
import { useLiveReading } from './useGps';

const VIEW_BOX = '-28 -28 56 56';
const TURN_DURATION_MS = 700;

function CompassRose(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Circle r={27} fill={colors.background} stroke={colors.outline} strokeWidth={1.25} />
      {range(30, 360, 30).map((angleDeg) => (
        <Line
          key={angleDeg}
          y1={-27}
          y2={angleDeg % 90 === 0 ? -21 : -24}
          stroke={colors.outline}
          strokeWidth={angleDeg % 90 === 0 ? 2 : 1}
          transform={`rotate(${angleDeg})`}
        />
      ))}
      <Path d="M0 -28 4.5 -20H-4.5Z" fill={colors.poor} />
    </Svg>
  );
}

function CompassNeedle(): ReactElement {
  const { colors } = useTheme();
  const headingDeg = useLiveReading((reading) => reading.headingDeg);
  /** Not wrapped at 360°, so that the needle crosses north the short way. Null before the first heading. */
  const targetDeg = useRef(headingDeg);
  const angleDeg = useSharedValue(headingDeg ?? 0);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angleDeg.get()}deg` }] }));

  useEffect(() => {
    if (headingDeg === null) return;
    if (targetDeg.current === null) {
      targetDeg.current = headingDeg;
      angleDeg.set(headingDeg);
    } else {
      targetDeg.current += normalizeSignedDegrees(headingDeg - targetDeg.current);
      angleDeg.set(withTiming(targetDeg.current, { duration: TURN_DURATION_MS }));
    }
  }, [angleDeg, headingDeg]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Path d="M0 -17 10 13 0 7.5 -10 13Z" fill={headingDeg === null ? colors.border : colors.primary} />
      </Svg>
    </Animated.View>
  );
}

/** North is up. Without a heading the needle fades and holds its last direction. The figure beside it is spoken. */
export function Compass({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <CompassRose />
      <CompassNeedle />
    </View>
  );
}
