import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { PALETTES } from '../../theme/palettes';

/** The navy gradient behind text, voice memos and the end card. */
export function CardBackdrop(): ReactElement {
  const gradientId = useId();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={-0.4} y1={-0.4} x2={1} y2={1}>
            <Stop offset={0} stopColor={PALETTES['contrast-light'].primary} />
            <Stop offset={1} stopColor={PALETTES['contrast-dark'].background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
