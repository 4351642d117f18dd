import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLiveSensors } from '../features/gauges/useLiveSensors';
import { MapPanel } from '../features/recording/MapPanel';
import { RecordingDock } from '../features/recording/RecordingDock';
import { StopSheet } from '../features/recording/StopSheet';
import { useRecordingLayout } from '../features/recording/useRecordingLayout';
import { useStopPrompt } from '../features/recording/useStopPrompt';
import { useWaypointCapture } from '../features/waypoints/useWaypointCapture';
import { useRuntime } from '../hooks/useRuntime';
import { translate } from '../i18n/translate';
import type { RouteProps } from '../navigation/routes';
import { ScreenLayout } from '../ui/ScreenLayout';
import { StatusPanel } from '../ui/StatusPanel';

function OpenTripView({ tripId, onMinimise }: { tripId: string; onMinimise: () => void }): ReactElement {
  const layout = useRecordingLayout();
  const capture = useWaypointCapture(tripId);
  const stopPrompt = useStopPrompt();
  useLiveSensors();

  return (
    <View
      testID="recording.screen"
      style={[styles.screen, layout.sideDockWidth !== null && styles.sideBySide]}
    >
      <MapPanel
        tripId={tripId}
        layout={layout}
        onMinimise={onMinimise}
        onTakePhoto={capture.takePhoto}
        onPinPress={capture.openWaypoint}
      />
      <RecordingDock
        layout={layout}
        isStopping={stopPrompt.isOpening}
        onAddWaypoint={capture.addWaypoint}
        onStop={stopPrompt.stopTrip}
      />
      <StopSheet tripId={tripId} prompt={stopPrompt} />
    </View>
  );
}

export function TripRecordingScreen({ navigation }: RouteProps<'TripRecording'>): ReactElement {
  // Read once, so that the screen stays behind the closing sheet after Save or Discard.
  const [tripId] = useState(useRuntime().recording.state.getState().tripId);
  if (tripId !== null) return <OpenTripView tripId={tripId} onMinimise={navigation.goBack} />;

  return (
    <ScreenLayout title={translate('recording.title')} onBack={navigation.goBack}>
      <StatusPanel
        illustration="map-marker-path"
        title={translate('recording.noTrip.title')}
        message={translate('recording.noTrip.message')}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
});
