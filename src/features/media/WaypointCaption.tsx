import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import type { WaypointEntry } from '../../lib/waypoints/waypointEntry';
import { AppText } from '../../ui/AppText';
import { getWaypointTitle } from '../waypoints/waypointText';
import { useWaypointDetails } from './useWaypointDetails';

/** A longer title is set smaller, so that its two lines take about the room of one large line. */
const MAX_LARGE_TITLE_LENGTH = 18;
const MAX_FONT_SCALE = 1.3;

interface WaypointCaptionProps {
  trip: Trip;
  waypoint: WaypointEntry;
  waypointCount: number;
}

export function WaypointCaption({ trip, waypoint, waypointCount }: WaypointCaptionProps): ReactElement {
  const title = getWaypointTitle(waypoint);
  const details = useWaypointDetails(trip, waypoint);
  return (
    <View accessible style={styles.caption} testID="waypointCaption">
      <AppText variant="label" color="mutedText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {translate('playback.waypointPosition', { number: waypoint.number, total: waypointCount })}
      </AppText>
      <AppText
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'heading'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {title}
      </AppText>
      <AppText variant="figureXs" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {details}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1, gap: 2, pointerEvents: 'none' } });
