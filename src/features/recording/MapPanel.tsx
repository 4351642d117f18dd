import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translate } from '../../i18n/translate';
import { RADIUS, SPACE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Icon, type IconName } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { PressableSurface } from '../../ui/PressableSurface';
import { GpsBadge } from '../gauges/GpsBadge';
import { RecordingMap } from './RecordingMap';
import { RecordingNotice } from './RecordingNotice';
import type { RecordingLayout } from './useRecordingLayout';
import { useStatusAppearance } from './useStatusAppearance';

const MAP_BUTTON_SIZE = 60;

interface MapButtonProps {
  label: string;
  icon: IconName;
  isSelected?: boolean;
  onPress: () => void;
}

function MapButton({ label, icon, isSelected, onPress }: MapButtonProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  return (
    <PressableSurface label={label} aria-selected={isSelected} onPress={onPress} style={styles.mapButton}>
      <Icon name={icon} color={color} />
      <AppText variant="tab" color={color}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

interface MapPanelProps {
  tripId: string;
  layout: RecordingLayout;
  onMinimise: () => void;
  onTakePhoto: () => void;
  onPinPress: (waypointId: string) => void;
}

/** The map, under the status badges, any notice and the map's own buttons. */
export function MapPanel({
  tripId,
  layout,
  onMinimise,
  onTakePhoto,
  onPinPress,
}: MapPanelProps): ReactElement {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const appearance = useStatusAppearance();
  const [isFollowing, setIsFollowing] = useState(true);
  // The dock covers one edge by its corner radius.
  const insets = { ...safeArea, [layout.sideDockWidth === null ? 'bottom' : 'right']: RADIUS.sheet };

  return (
    <View style={styles.panel}>
      <RecordingMap
        tripId={tripId}
        isFollowing={isFollowing}
        insets={insets}
        onGestureStart={() => setIsFollowing(false)}
        onPinPress={onPinPress}
      />
      <View style={[styles.overlay, insets, { padding: layout.isCompact ? SPACE.sm : SPACE.md }]}>
        <View style={styles.header}>
          <IconButton label={translate('recording.minimise')} icon="chevron-down" onPress={onMinimise} />
          <View style={styles.badges}>
            {appearance && <Badge testID="recording.status" {...appearance} />}
            <GpsBadge />
          </View>
        </View>
        <View style={styles.body}>
          <RecordingNotice />
          <View style={styles.buttons}>
            <MapButton label={translate('recording.photo')} icon="camera-outline" onPress={onTakePhoto} />
            <MapButton
              label={translate('recording.centre')}
              icon={isFollowing ? 'crosshairs-gps' : 'crosshairs'}
              isSelected={isFollowing}
              onPress={() => setIsFollowing(true)}
            />
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flex: 1 },
  overlay: { position: 'absolute', gap: SPACE.sm, pointerEvents: 'box-none' },
  header: { flexDirection: 'row', gap: SPACE.sm, pointerEvents: 'box-none' },
  badges: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
    pointerEvents: 'none',
  },
  body: { flex: 1, flexDirection: 'row', gap: SPACE.sm, pointerEvents: 'box-none' },
  buttons: { marginLeft: 'auto', justifyContent: 'flex-end', gap: SPACE.sm, pointerEvents: 'box-none' },
  mapButton: {
    minWidth: MAP_BUTTON_SIZE,
    minHeight: MAP_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACE.sm,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
}));
