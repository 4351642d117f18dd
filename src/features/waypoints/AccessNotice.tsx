import type { ReactElement } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import type { AccessState } from '../../store/waypoints/accessStore';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useOpenSettings } from './useWaypointFailure';

function findDeniedSubject({ camera, microphone }: AccessState): 'camera' | 'microphone' | 'both' | null {
  if (camera === 'denied') return microphone === 'denied' ? 'both' : 'camera';
  return microphone === 'denied' ? 'microphone' : null;
}

export function AccessNotice({ access }: { access: AccessState }): ReactElement | null {
  const { platform } = useRuntime().services.system;
  const openSettings = useOpenSettings();
  const subject = findDeniedSubject(access);
  if (subject === null) return null;

  // An Android camera app records sound under its own permission.
  const isVideoSilent = subject === 'microphone' && platform === 'ios';
  return (
    <Notice
      tone="fair"
      icon={subject === 'microphone' ? 'microphone-off' : 'camera-off-outline'}
      title={translate(`capture.access.${subject}`)}
      message={translate(
        isVideoSilent ? 'capture.access.microphoneMessageIos' : `capture.access.${subject}Message`,
      )}
    >
      <Button label={translate('common.openSettings')} size="compact" onPress={openSettings} />
    </Notice>
  );
}
