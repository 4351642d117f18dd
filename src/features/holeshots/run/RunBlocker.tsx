import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { useRuntime } from '../../../hooks/useRuntime';
import { useSetting } from '../../../hooks/useSetting';
import { translate } from '../../../i18n/translate';
import { logError } from '../../../lib/async/logError';
import type { Holeshot } from '../../../lib/model/holeshot';
import { Button } from '../../../ui/Button';
import { StatusPanel } from '../../../ui/StatusPanel';
import { LocationAccessNotice } from '../../gauges/LocationAccessNotice';
import { useLocationAccess } from '../../gauges/useGps';
import { useRecording } from '../../recording/useRecording';
import { useRecordingFailureToast } from '../../recording/useRecordingFailureToast';
import { summarizeHoleshot } from '../holeshotText';
import { useHoleshotRecord } from '../useHoleshots';

type Blocker = { type: 'unsavedResult'; holeshot: Holeshot } | { type: 'location' | 'trip' };

/** What must be settled before a run can be armed, or null. */
export function useRunBlocker(): Blocker | null {
  // Read once, because the result of this screen's own run is unsaved too.
  const [unsavedRecord] = useState(useHoleshotRecord());
  const access = useLocationAccess();
  const isTripRecording = useRecording(({ status }) => status === 'recording');
  if (unsavedRecord) return { type: 'unsavedResult', holeshot: unsavedRecord.holeshot };
  if (access !== 'granted') return { type: 'location' };
  return isTripRecording ? { type: 'trip' } : null;
}

function UnsavedResultPanel({ holeshot }: { holeshot: Holeshot }): ReactElement {
  const navigation = useNavigation();
  const summary = summarizeHoleshot(holeshot, useSetting('units'));
  return (
    <StatusPanel
      illustration="content-save-alert-outline"
      tone="fair"
      title={translate('holeshots.unsaved.title')}
      message={translate('holeshots.unsaved.message', { summary })}
    >
      <Button
        label={translate('holeshots.unsaved.review')}
        variant="primary"
        onPress={() => navigation.dispatch(StackActions.replace('HoleshotResult'))}
      />
    </StatusPanel>
  );
}

function LocationPanel(): ReactElement {
  const { gps } = useRuntime();
  useEffect(() => {
    if (gps.state.getState().access === 'undetermined') gps.requestAccess().catch(logError);
  }, [gps]);
  return (
    <StatusPanel illustration="crosshairs-gps" title={translate('holeshots.run.needsLocation')}>
      <LocationAccessNotice />
    </StatusPanel>
  );
}

function TripPanel(): ReactElement {
  const { holeshots } = useRuntime();
  const navigation = useNavigation();
  const showFailure = useRecordingFailureToast();
  return (
    <StatusPanel
      illustration="record-circle-outline"
      title={translate('holeshots.trip.title')}
      message={translate('holeshots.trip.message')}
    >
      <Button
        label={translate('holeshots.trip.pause')}
        icon="pause"
        variant="primary"
        onPress={() => void holeshots.pauseTripForRun().catch(showFailure)}
      />
      <Button label={translate('common.cancel')} onPress={navigation.goBack} />
    </StatusPanel>
  );
}

export function RunBlocker({ blocker }: { blocker: Blocker }): ReactElement {
  if (blocker.type === 'unsavedResult') return <UnsavedResultPanel holeshot={blocker.holeshot} />;
  return blocker.type === 'location' ? <LocationPanel /> : <TripPanel />;
}
