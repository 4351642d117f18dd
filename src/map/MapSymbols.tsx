import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { CONTROL_HEIGHT } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from '../ui/AppText';

export const BOAT_SIZE = 56;
const PIN_WIDTH = CONTROL_HEIGHT.touchTarget;
const PIN_HEIGHT = 52;
const SELECTED_PIN_SCALE = 1.25;
/** The tip is at the origin, and the center of the head is PIN_HEAD_HEIGHT above it. */
const PIN_PATH = 'M0 -1C-4 -8 -14.5 -14.5 -14.5 -24a14.5 14.5 0 1 1 29 0C14.5 -14.5 4 -8 0 -1Z';
const PIN_HEAD_HEIGHT = 24;
/** Centered on the origin, bow up. */
export const HULL_PATH = 'M0 -17C7 -10 9.5 -2 9 6L8 14H-8L-9 6C-9.5 -2 -7 -10 0 -17Z';

/** Keeps its size when selected, because iOS removes and adds a marker again when its frame changes. */
export function PinSymbol({ number, isSelected }: { number: number; isSelected: boolean }): ReactElement {
  const { colors } = useTheme();
  const scale = isSelected ? SELECTED_PIN_SCALE : 1;
  return (
    <View style={styles.pin}>
      <Svg
        width={PIN_WIDTH}
        height={PIN_HEIGHT}
        viewBox={`${-PIN_WIDTH / 2} ${-PIN_HEIGHT} ${PIN_WIDTH} ${PIN_HEIGHT}`}
      >
        <Path
          d={PIN_PATH}
          transform={`scale(${scale})`}
          fill={isSelected ? colors.text : colors.waypoint}
          stroke={colors.onFill}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[styles.pinHead, { height: 2 * (PIN_HEIGHT - PIN_HEAD_HEIGHT * scale) }]}>
        <AppText variant={number < 100 ? 'bodyStrong' : 'tab'} color="onFill" allowFontScaling={false}>
          {number}
        </AppText>
      </View>
    </View>
  );
}

/** A dot until the first course is known. */
export function BoatSymbol({ courseDeg }: { courseDeg: number | null }): ReactElement {
  const { colors } = useTheme();
  const radius = BOAT_SIZE / 2;
  return (
    <Svg width={BOAT_SIZE} height={BOAT_SIZE} viewBox={`${-radius} ${-radius} ${BOAT_SIZE} ${BOAT_SIZE}`}>
      <Circle r={radius} fill={colors.primary} fillOpacity={0.2} />
      <G fill={colors.primary} stroke={colors.onFill} strokeWidth={3} strokeLinejoin="round">
        {courseDeg === null ? <Circle r={10} /> : <Path d={HULL_PATH} transform={`rotate(${courseDeg})`} />}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  pin: { width: PIN_WIDTH, height: PIN_HEIGHT },
  pinHead: { position: 'absolute', width: PIN_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
