import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { useTrip } from '../../hooks/useTrip';
import { translate } from '../../i18n/translate';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { NameForm } from '../../ui/NameForm';
import { Sheet } from '../../ui/Sheet';
import { LocationAccessNotice } from '../gauges/LocationAccessNotice';
import { SheetTripTotals } from './TripTotals';
import { useDiscardTrip } from './useDiscardTrip';
import { useRecording } from './useRecording';
import { useRecordingFailureToast } from './useRecordingFailureToast';

interface RecoverySheetProps {
  tripId: string;
  isOpen: boolean;
  onClosed: () => void;
}

/** Offers Resume or Save for a trip that an earlier launch left open, then opens the matching screen. */
export function RecoverySheet({ tripId, isOpen, onClosed }: RecoverySheetProps): ReactElement {
  const { recording, formatDate } = useRuntime();
  const navigation = useNavigation();
  const trip = useTrip(tripId);
  const showFailure = useRecordingFailureToast();
  const discardTrip = useDiscardTrip();
  const hasPoints = useRecording(({ statistics }) => statistics.pointCount > 0);
  const [suggestedName, setSuggestedName] = useState<string | null>(null);
  const [isResuming, setIsResuming] = useState(false);

  function resumeTrip(): void {
    setIsResuming(true);
    recording
      .resumeTrip()
      .catch(showFailure)
      .finally(() => setIsResuming(false));
  }

  function handleClosed(): void {
    onClosed();
    if (trip?.status === 'saved') navigation.navigate('TripDetail', { tripId });
    else if (recording.state.getState().status === 'recording') navigation.navigate('TripRecording');
  }

  const discardButton = (
    <Button label={translate('recording.discard.action')} variant="destructive" onPress={discardTrip} />
  );
  return (
    <Sheet
      testID="recording.recoverySheet"
      isOpen={isOpen}
      isDismissible={false}
      onClose={() => {}}
      onClosed={handleClosed}
      title={translate(suggestedName === null ? 'recording.recovery.title' : 'recording.save.title')}
      subtitle={
        trip &&
        translate('recording.recovery.started', {
          date: formatDate(trip.startedAt, trip.utcOffsetMinutes, 'shortDate'),
          time: formatDate(trip.startedAt, trip.utcOffsetMinutes, 'time'),
        })
      }
    >
      {hasPoints && <SheetTripTotals />}
      {suggestedName === null ? (
        <>
          <AppText color="mutedText">
            {translate(hasPoints ? 'recording.recovery.message' : 'recording.recovery.emptyMessage')}
          </AppText>
          <LocationAccessNotice />
          <Button
            label={translate('recording.resume')}
            icon="play"
            variant="primary"
            isBusy={isResuming}
            onPress={resumeTrip}
          />
          {hasPoints ? (
            <Button
              label={translate('common.save')}
              icon="content-save-outline"
              onPress={() => void recording.suggestTripName().then(setSuggestedName, showFailure)}
            />
          ) : (
            discardButton
          )}
        </>
      ) : (
        <NameForm
          initialName={suggestedName}
          saveLabel={translate('recording.save.action')}
          onSave={async (name) => void (await recording.saveTrip(name))}
        >
          <ButtonRow>
            <Button label={translate('common.back')} onPress={() => setSuggestedName(null)} />
            {discardButton}
          </ButtonRow>
        </NameForm>
      )}
    </Sheet>
  );
}
