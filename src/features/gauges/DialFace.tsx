import { memo, useEffect, useRef, type ReactElement } from 'react';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { G, Line, Path, Text } from 'react-native-svg';

import { listDialTicks } from '../../lib/gauges/dialScale';
import { RADIANS_PER_DEGREE } from '../../lib/motion/attitude';
import { FONT_FAMILY } from '../../theme/textStyles';
import { useTheme } from '../../theme/theme';

/** In the units of the drawing, which scales to its box. */
export const DIAL_SIZE = { width: 320, height: 244 };

const CENTER = DIAL_SIZE.width / 2;
const ARC_RADIUS = 151;
const ARC_WIDTH = 16;
const TICK_RADIUS = 136;
const LABEL_RADIUS = 116;
const LABEL_INSET_PER_DIGIT = 3;
const LABEL_FONT_SIZE = 17;
const SWEEP_DEG = 240;
const ARC_LENGTH = ARC_RADIUS * SWEEP_DEG * RADIANS_PER_DEGREE;
/** Close to the interval between fixes, so that the arc moves continuously. */
const TIMING = { duration: 900, easing: Easing.out(Easing.quad) };

function locatePoint(fraction: number, radius: number): { x: number; y: number } {
  const angleRad = (fraction - 0.5) * SWEEP_DEG * RADIANS_PER_DEGREE;
  return { x: CENTER + radius * Math.sin(angleRad), y: CENTER - radius * Math.cos(angleRad) };
}

const ARC_START = locatePoint(0, ARC_RADIUS);
const ARC_END = locatePoint(1, ARC_RADIUS);
const ARC_PROPS = {
  d: `M${ARC_START.x} ${ARC_START.y}A${ARC_RADIUS} ${ARC_RADIUS} 0 1 1 ${ARC_END.x} ${ARC_END.y}`,
  fill: 'none',
  strokeWidth: ARC_WIDTH,
  strokeLinecap: 'round',
} as const;

const AnimatedPath = Animated.createAnimatedComponent(Path);

const DialScale = memo(function DialScale({ fullScale }: { fullScale: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <G>
      <Path {...ARC_PROPS} stroke={colors.border} />
      {listDialTicks(fullScale).map(({ fraction, label }) => {
        const outer = locatePoint(fraction, TICK_RADIUS);
        const inner = locatePoint(fraction, TICK_RADIUS - (label === null ? 5 : 11));
        const labelCenter = locatePoint(
          fraction,
          LABEL_RADIUS - LABEL_INSET_PER_DIGIT * (label?.length ?? 0),
        );
        return (
          <G key={fraction}>
            <Line
              x1={outer.x}
              y1={outer.y}
              x2={inner.x}
              y2={inner.y}
              stroke={label === null ? colors.outline : colors.text}
              strokeWidth={label === null ? 1.5 : 3}
              strokeLinecap="round"
            />
            {label !== null && (
              <Text
                x={labelCenter.x}
                y={labelCenter.y + LABEL_FONT_SIZE / 3}
                textAnchor="middle"
                fontFamily={FONT_FAMILY.figure}
                fontSize={LABEL_FONT_SIZE}
                fill={colors.mutedText}
              >
                {label}
              </Text>
            )}
          </G>
        );
      })}
    </G>
  );
});

interface DialFaceProps {
  /** In the displayed unit, like `fullScale`. Null leaves the arc empty. */
  speed: number | null;
  fullScale: number;
}

/** The arc moves on the UI thread. Reanimated skips the animation when the user prefers reduced motion. */
export function DialFace({ speed, fullScale }: DialFaceProps): ReactElement {
  const { colors } = useTheme();
  // The minimum length keeps the round cap visible at rest.
  const targetLength = Math.max(0.1, Math.min(1, (speed ?? 0) / fullScale) * ARC_LENGTH);
  const length = useSharedValue(targetLength);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: ARC_LENGTH - length.get() }));

  const hasSpeed = speed !== null;
  const hadSpeed = useRef(hasSpeed);

  useEffect(() => {
    // A sweep up to the first reading would show an acceleration that did not happen.
    length.set(hadSpeed.current && hasSpeed ? withTiming(targetLength, TIMING) : targetLength);
    hadSpeed.current = hasSpeed;
  }, [length, targetLength, hasSpeed]);

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${DIAL_SIZE.width} ${DIAL_SIZE.height}`}>
      <DialScale fullScale={fullScale} />
      <AnimatedPath
        {...ARC_PROPS}
        stroke={speed === null ? colors.border : colors.primary}
        strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}
