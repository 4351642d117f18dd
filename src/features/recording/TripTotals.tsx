import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useSetting } from '../../hooks/useSetting';
import { describeDistance, describeSpeed } from '../../i18n/measurements';
import { translate } from '../../i18n/translate';
import { RADIUS, SPACE } from '../../theme/metrics';
import type { FigureVariant } from '../../theme/textStyles';
import { createThemedStyles } from '../../theme/theme';
import { Figure } from '../../ui/Figure';
import { useIsLandscape } from '../../ui/windowSizeHooks';
import { useElapsedTime, useRecording } from './useRecording';

/** The open trip's elapsed time, distance and max speed. */
export function TripTotals({ variant }: { variant: FigureVariant }): ReactElement {
  const styles = useStyles();
  const unit = useSetting('units');
  const elapsedTime = useElapsedTime();
  const distance = useRecording(useShallow(({ statistics }) => describeDistance(statistics.distanceM, unit)));
  const maxSpeed = useRecording(useShallow(({ statistics }) => describeSpeed(statistics.maxSpeedMps, unit)));
  const shared = { variant, style: styles.figure };

  return (
    <View style={styles.row}>
      <Figure
        {...shared}
        testID="recording.elapsed"
        label={translate('recording.elapsed')}
        value={elapsedTime}
      />
      <Figure {...shared} testID="recording.distance" label={translate('recording.distance')} {...distance} />
      <Figure {...shared} testID="recording.maxSpeed" label={translate('recording.maxSpeed')} {...maxSpeed} />
    </View>
  );
}

/** The totals at the top of a sheet. In landscape, the sheet needs that height for its actions. */
export function SheetTripTotals(): ReactElement | null {
  const styles = useStyles();
  if (useIsLandscape()) return null;
  return (
    <View style={styles.frame}>
      <TripTotals variant="figureSm" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  frame: { backgroundColor: colors.background, borderRadius: RADIUS.card, padding: SPACE.md },
  // Equal columns while the figures fit, so that a new digit moves no neighbour.
  figure: { flexGrow: 1, minWidth: '30%' },
}));
