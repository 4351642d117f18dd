import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme/metrics';
import { AttitudeCard } from './AttitudeCard';
import { CourseTiles } from './CourseTiles';
import { LocationAccessNotice } from './LocationAccessNotice';
import { SpeedDial } from './SpeedDial';
import { StartActions } from './StartActions';
import { useLocationAccess } from './useGps';

/** Without location the tiles would be empty, so the explanation takes their space. */
function CoursePanel(): ReactElement {
  return useLocationAccess() === 'granted' ? <CourseTiles /> : <LocationAccessNotice />;
}

/** One column for a scrolling parent. The dial takes most of the spare height. */
export function PortraitPanels(): ReactElement {
  return (
    <View style={styles.column}>
      <SpeedDial style={styles.portraitDial} />
      <CoursePanel />
      <AttitudeCard style={styles.card} />
    </View>
  );
}

/** The dial and the actions stay in view, and the other gauges scroll beside them. */
export function LandscapePanels(): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.half}>
        <SpeedDial style={styles.landscapeDial} />
        <StartActions />
      </View>
      <View style={styles.half}>
        <ScrollView contentContainerStyle={styles.column}>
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
  portraitDial: { flexGrow: 1.6, flexBasis: 160, marginBottom: SPACE.xs },
  landscapeDial: { flex: 1, minHeight: 0 },
  card: { flexGrow: 1 },
});
