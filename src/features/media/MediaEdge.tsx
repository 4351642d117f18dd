import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { SPACE } from '../../theme/metrics';
import { MEDIA_BACKGROUND } from '../../theme/palettes';

/** How far the scrim reaches beyond the content, towards the middle of the screen. */
const SCRIM_OVERHANG = 40;

interface MediaEdgeProps extends ViewProps {
  edge: 'top' | 'bottom';
  /** Darkens the picture behind the content. */
  hasScrim?: boolean;
}

function Scrim({ edge }: Pick<MediaEdgeProps, 'edge'>): ReactElement {
  const gradientId = useId();
  const isTop = edge === 'top';
  return (
    <View style={[styles.scrim, isTop ? styles.topScrim : styles.bottomScrim]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={isTop ? 0 : 1} y2={isTop ? 1 : 0}>
            <Stop offset={0} stopColor={MEDIA_BACKGROUND} stopOpacity={0.85} />
            <Stop offset={0.6} stopColor={MEDIA_BACKGROUND} stopOpacity={0.62} />
            <Stop offset={0.82} stopColor={MEDIA_BACKGROUND} stopOpacity={0.24} />
            <Stop offset={1} stopColor={MEDIA_BACKGROUND} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** The top or bottom bar of a media screen, inside the safe area. Touches pass between its controls. */
export function MediaEdge({ edge, hasScrim, style, children, ...props }: MediaEdgeProps): ReactElement {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingLeft: insets.left + SPACE.lg,
    paddingRight: insets.right + SPACE.lg,
    paddingTop: edge === 'top' ? Math.max(insets.top, SPACE.md) + SPACE.xs : SPACE.md,
    paddingBottom: edge === 'bottom' ? Math.max(insets.bottom, SPACE.md) : SPACE.xs,
  };
  return (
    <View style={[styles.edge, padding, style]} {...props}>
      {hasScrim && <Scrim edge={edge} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { zIndex: 1, gap: SPACE.xs, pointerEvents: 'box-none' },
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  topScrim: { top: 0, bottom: -SCRIM_OVERHANG },
  bottomScrim: { top: -SCRIM_OVERHANG, bottom: 0 },
});
