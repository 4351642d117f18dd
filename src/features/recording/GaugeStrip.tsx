import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme/metrics';
import { AccelerationFigure, HeadingFigure, SpeedFigure } from '../gauges/LiveFigures';
import { SpeedDial } from '../gauges/SpeedDial';
import type { RecordingLayout } from './useRecordingLayout';

/** Live speed, heading and acceleration. */
export function GaugeStrip({ layout }: { layout: RecordingLayout }): ReactElement {
  if (layout.hasDial) {
    return (
      <>
        <SpeedDial style={styles.dial} />
        <View style={styles.row}>
          <HeadingFigure variant="figureMd" />
          <AccelerationFigure variant="figureMd" style={styles.course} />
        </View>
      </>
    );
  }

  const courseVariant = layout.isCompact ? 'figureXs' : 'figureSm';
  return (
    <View style={styles.row}>
      <SpeedFigure variant={layout.hasLargeSpeed ? 'figureXl' : 'figureLg'} />
      <View style={[styles.stack, !layout.isCompact && styles.course]}>
        <HeadingFigure variant={courseVariant} />
        <AccelerationFigure variant={courseVariant} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  // Holds the longest heading. In the compact layout a label is the widest line, so nothing moves.
  course: { minWidth: '32%' },
  stack: { gap: SPACE.xs },
  dial: { flexGrow: 1 },
});
