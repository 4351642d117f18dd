import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Insets } from '../../map/camera';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { useIsLandscape } from '../../ui/windowSizeHooks';

interface TripDetailLayoutProps {
  renderMap: (insets: Insets) => ReactElement;
  renderDetails: (contentStyle: ViewStyle) => ReactElement;
}

/** The map stays in view while the details scroll, so that a scrub or a selected row shows on it. */
export function TripDetailLayout({ renderMap, renderDetails }: TripDetailLayoutProps): ReactElement {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const mapInsets = isLandscape
    ? { ...safeArea, right: RADIUS.sheet }
    : { ...safeArea, bottom: RADIUS.sheet };

  return (
    <View testID="trip.detail" style={[styles.screen, isLandscape && styles.landscapeScreen]}>
      <View style={styles.map}>{renderMap(mapInsets)}</View>
      <View style={[styles.details, isLandscape ? styles.landscapeDetails : styles.portraitDetails]}>
        {renderDetails({
          width: '100%',
          maxWidth: MAX_CONTENT_WIDTH,
          alignSelf: 'center',
          paddingTop: SPACE.lg + (isLandscape ? safeArea.top : 0),
          paddingRight: SPACE.lg + safeArea.right,
          paddingBottom: SPACE.md + safeArea.bottom,
          paddingLeft: SPACE.lg,
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  landscapeScreen: { flexDirection: 'row' },
  map: { flex: 47 },
  // The negative margin leaves only the border against the map in view.
  details: {
    margin: -1,
    flex: 53,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  portraitDetails: { marginTop: -RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  landscapeDetails: { marginLeft: -RADIUS.sheet, borderBottomLeftRadius: RADIUS.sheet },
}));
