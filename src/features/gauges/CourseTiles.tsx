import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme/metrics';
import { Card } from '../../ui/Card';
import { Compass } from './Compass';
import { AccelerationFigure, HeadingFigure } from './LiveFigures';
import { useGaugeSize, useFigureScale } from './gaugeSizes';

/** The widths hold the longest figures, so that the tiles do not resize as readings change. */
const SIZES = {
  large: {
    variant: 'figureLg',
    compassSize: 84,
    headingWidth: 370,
    accelerationWidth: 190,
    padding: SPACE.lg,
  },
  regular: {
    variant: 'figureMd',
    compassSize: 48,
    headingWidth: 212,
    accelerationWidth: 120,
    padding: SPACE.md,
  },
  compact: {
    variant: 'figureSm',
    compassSize: 34,
    headingWidth: 168,
    accelerationWidth: 112,
    padding: SPACE.sm,
  },
} as const;

/** The tiles stack when enlarged text no longer fits in one row. */
export function CourseTiles(): ReactElement {
  const { variant, compassSize, headingWidth, accelerationWidth, padding } = SIZES[useGaugeSize()];
  const figureScale = useFigureScale();
  return (
    <View style={styles.row}>
      <Card style={[styles.tile, { flexBasis: headingWidth * figureScale, paddingHorizontal: padding }]}>
        <HeadingFigure variant={variant} />
        <Compass size={compassSize} />
      </Card>
      <Card style={[styles.tile, { flexBasis: accelerationWidth * figureScale, paddingHorizontal: padding }]}>
        <AccelerationFigure variant={variant} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACE.sm,
    gap: 0,
  },
});
