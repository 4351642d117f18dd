import { useNavigation, StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { NameForm } from '../../ui/NameForm';
import { Sheet } from '../../ui/Sheet';
import { SheetTripTotals } from './TripTotals';
import { useDiscardTrip } from './useDiscardTrip';
import { useRecording } from './useRecording';
import type { StopPrompt } from './useStopPrompt';

/** Asks for the name of a stopped trip. After Save it opens Trip Detail, and after Discard it leaves the screen. */
export function StopSheet({ tripId, prompt }: { tripId: string; prompt: StopPrompt }): ReactElement {
  const { recording, trips } = useRuntime();
  const navigation = useNavigation();
  const discardTrip = useDiscardTrip();
  const isTripOpen = useRecording((state) => state.tripId === tripId);
  const hasPoints = useRecording(({ statistics }) => statistics.pointCount > 0);

  function handleClosed(): void {
    const trip = trips.findTrip(tripId);
    if (!trip) navigation.goBack();
    else if (trip.status === 'saved') navigation.dispatch(StackActions.replace('TripDetail', { tripId }));
  }

  const otherActions = (
    <ButtonRow>
      <Button
        label={translate(prompt.wasRecording ? 'recording.save.keepRecording' : 'common.back')}
        variant={hasPoints ? 'secondary' : 'primary'}
        onPress={prompt.cancelStop}
      />
      <Button label={translate('recording.discard.action')} variant="destructive" onPress={discardTrip} />
    </ButtonRow>
  );
  return (
    <Sheet
      testID="recording.stopSheet"
      isOpen={prompt.isOpen && isTripOpen}
      onClose={prompt.cancelStop}
      onClosed={handleClosed}
      title={translate(hasPoints ? 'recording.save.title' : 'recording.save.emptyTitle')}
    >
      {hasPoints ? (
        <>
          <SheetTripTotals />
          <NameForm
            initialName={prompt.suggestedName}
            saveLabel={translate('recording.save.action')}
            onSave={async (name) => void (await recording.saveTrip(name))}
          >
            {otherActions}
          </NameForm>
        </>
      ) : (
        <>
          <AppText color="mutedText">{translate('recording.failure.noFix')}</AppText>
          {otherActions}
        </>
      )}
    </Sheet>
  );
}
