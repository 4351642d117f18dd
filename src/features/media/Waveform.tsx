import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { clampValue } from '../../lib/math/clamp';
import { resampleLevels } from '../../lib/waveform/resampleLevels';
import { useTheme } from '../../theme/theme';

interface WaveformProps {
  /** At equal intervals, each in [0, 1]. */
  levels: readonly number[];
  height: number;
  /** The bars beyond this fraction are muted. */
  playedFraction?: number;
}

/** Returns one SVG path segment per bar. A silent bar is a dot, drawn by the round line cap. */
function buildBars(levels: readonly number[], width: number, height: number, barWidth: number): string[] {
  const barCount = Math.floor(width / (barWidth * 1.7));
  const pitch = (width - barWidth) / Math.max(barCount - 1, 1);
  return resampleLevels(levels, barCount).map((level, index) => {
    const length = Math.max(level * (height - barWidth), 0.1);
    return `M${(barWidth / 2 + index * pitch).toFixed(1)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  });
}

/** Fills the width of its parent. Decorative: the control that holds it carries the label. */
export function Waveform({ levels, height, playedFraction = 1 }: WaveformProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const barWidth = clampValue(height / 16, 3, 6);
  const bars = useMemo(() => buildBars(levels, width, height, barWidth), [levels, width, height, barWidth]);
  const playedCount = Math.round(playedFraction * bars.length);
  const strokeProps = { strokeWidth: barWidth, strokeLinecap: 'round' } as const;

  return (
    <View
      aria-hidden
      style={[styles.frame, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={height} style={styles.drawing}>
        <Path d={bars.slice(0, playedCount).join('')} stroke={colors.primary} {...strokeProps} />
        <Path d={bars.slice(playedCount).join('')} stroke={colors.outline} {...strokeProps} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', pointerEvents: 'none' },
  drawing: { position: 'absolute' },
});
