import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { clampValue } from '../../lib/math/clamp';
import { SPACE } from '../../theme/metrics';
import { AttitudeCard } from './AttitudeCard';
import { CourseTiles } from './CourseTiles';
import { useGaugeSize, useHeaderFitsBadge } from './gaugeSizes';
import { GpsBadge } from './GpsBadge';
import { LocationAccessNotice } from './LocationAccessNotice';
import { SpeedDial } from './SpeedDial';
import { StartActions } from './StartActions';
import { useLocationAccess } from './useGps';

const MIN_DIAL_HEIGHT = 160;
const MAX_DIAL_TEXT_SCALE = 1.5;

/** Without location the tiles would be empty, so the explanation takes their space. */
function CoursePanel(): ReactElement {
  return useLocationAccess() === 'granted' ? <CourseTiles /> : <LocationAccessNotice />;
}

/** One column for a scrolling parent. The dial takes most of the spare height. */
export function PortraitPanels(): ReactElement {
  const isBadgeInHeader = useHeaderFitsBadge('short');
  const hasAccess = useLocationAccess() === 'granted';
  // Enlarged text leaves no spare height, which must not make the speed smaller.
  const dialHeight = MIN_DIAL_HEIGHT * clampValue(useWindowDimensions().fontScale, 1, MAX_DIAL_TEXT_SCALE);
  return (
    <View style={styles.column}>
      {!isBadgeInHeader && (
        <View style={styles.badge}>
          <GpsBadge />
        </View>
      )}
      <LocationAccessNotice />
      <SpeedDial style={[styles.portraitDial, { flexBasis: dialHeight }]} />
      {hasAccess && <CourseTiles />}
      <AttitudeCard style={styles.card} />
    </View>
  );
}

/** The dial stays in view, and the other gauges scroll beside it. A narrow dial needs its whole column. */
export function LandscapePanels(): ReactElement {
  const isCompact = useGaugeSize() === 'compact';
  return (
    <View style={styles.row}>
      <View style={styles.half}>
        <SpeedDial style={styles.landscapeDial} />
        {!isCompact && <StartActions />}
      </View>
      <View style={styles.half}>
        <ScrollView contentContainerStyle={styles.column}>
          {isCompact && <StartActions />}
          <CoursePanel />
          <AttitudeCard style={styles.card} />
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: SPACE.sm },
  row: { flex: 1, flexDirection: 'row', gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  half: { flex: 1, gap: SPACE.sm },
  portraitDial: { flexGrow: 1.6, marginBottom: SPACE.xs },
  landscapeDial: { flex: 1, minHeight: 0 },
  badge: { alignSelf: 'flex-start' },
  card: { flexGrow: 1 },
});
