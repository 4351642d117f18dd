import { translate } from '../../i18n/translate';
import type { IconName } from '../../ui/Icon';
import type { Tone } from '../../ui/tones';
import { useRecording } from './useRecording';

const STATUS_STYLES = {
  recording: { tone: 'poor', icon: 'circle' },
  paused: { tone: 'fair', icon: 'pause' },
  failing: { tone: 'poor', icon: 'alert' },
} as const;

/** How the badge and the banner show the recorder's status. Null unless a trip is recording or paused. */
export function useStatusAppearance(): { label: string; tone: Tone; icon: IconName } | null {
  const status = useRecording((state) => state.status);
  const isFailing = useRecording((state) => state.writeStatus === 'failing');
  if (status === 'idle' || status === 'interrupted') return null;
  const shownStatus = isFailing ? 'failing' : status;
  return { ...STATUS_STYLES[shownStatus], label: translate(`recording.status.${shownStatus}`) };
}
