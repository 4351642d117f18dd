import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { clampValue } from '../../lib/math/clamp';
import { SPACE } from '../../theme/metrics';
import { getMaxFontScale } from '../../theme/textStyles';
import { Card } from '../../ui/Card';
import { Compass } from './Compass';
import { AccelerationFigure, HeadingFigure } from './LiveFigures';
import { useControlSize } from './useControlSize';

/** The widths hold the longest figures, so that the tiles do not resize as readings change. */
const SIZES = {
  regular: {
    variant: 'figureMd',
    compassSize: 52,
    headingWidth: 204,
    accelerationWidth: 124,
    padding: SPACE.md,
  },
  compact: {
    variant: 'figureSm',
    compassSize: 36,
    headingWidth: 162,
    accelerationWidth: 116,
    padding: SPACE.sm,
  },
} as const;

/** The tiles stack when enlarged text no longer fits in one row. */
export function CourseTiles(): ReactElement {
  const { variant, compassSize, headingWidth, accelerationWidth, padding } = SIZES[useControlSize()];
  const figureScale = clampValue(useWindowDimensions().fontScale, 1, getMaxFontScale(variant));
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
