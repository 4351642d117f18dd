import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ComponentProps, type ReactElement } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/SheetHost';
import { useRecordingFailureToast } from '../recording/useRecordingFailureToast';

type StartHoleshotButtonProps = Pick<
  ComponentProps<typeof Button>,
  'isDisabled' | 'variant' | 'size' | 'style'
>;

/** Offers to resume a trip that was paused for a run, when the user comes back to the calling screen. */
function useTripResumeOffer(): void {
  const { holeshots, recording } = useRuntime();
  const confirm = useConfirm();
  const showFailure = useRecordingFailureToast();

  useFocusEffect(
    useCallback(() => {
      if (!holeshots.takeResumeOffer()) return;
      confirm({
        title: translate('holeshots.trip.resumeTitle'),
        message: translate('holeshots.trip.resumeMessage'),
        confirmLabel: translate('holeshots.trip.resume'),
        cancelLabel: translate('holeshots.trip.keepPaused'),
      })
        .then((isConfirmed) => (isConfirmed ? recording.resumeTrip() : undefined))
        .catch(showFailure);
    }, [holeshots, recording, confirm, showFailure]),
  );
}

export function StartHoleshotButton(props: StartHoleshotButtonProps): ReactElement {
  const navigation = useNavigation();
  useTripResumeOffer();
  return (
    <Button
      label={translate('holeshots.start')}
      icon="timer-outline"
      onPress={() => navigation.navigate('HoleshotRun')}
      {...props}
    />
  );
}
