import { formatFileSize } from '../../i18n/measurements';
import { translate } from '../../i18n/translate';
import { PackageError } from '../../lib/package/packageError';
import { MAX_SHARE_SIZE_BYTES } from '../../lib/share/shareContract';
import { ShareError, type ShareErrorReason } from '../../lib/share/shareError';
import { describeRefusal, type ErrorText } from '../packages/describePackageError';

/** Rounds up, so that a retry after the stated delay is accepted. */
function describeDelay(delayS: number): string {
  const minuteCount = Math.ceil(delayS / 60);
  return minuteCount <= 60
    ? translate('sharing.error.minuteCount', { count: minuteCount })
    : translate('sharing.error.hourCount', { count: Math.ceil(minuteCount / 60) });
}

export function describeShareReason(reason: ShareErrorReason | 'unexpected', retryAfterS = 60): ErrorText {
  return {
    title: translate(`sharing.error.${reason}.title`),
    message: translate(`sharing.error.${reason}.message`, {
      maxSize: formatFileSize(MAX_SHARE_SIZE_BYTES),
      delay: describeDelay(retryAfterS),
    }),
  };
}

export function describeShareError(error: unknown): ErrorText {
  return error instanceof ShareError
    ? describeShareReason(error.reason, error.retryAfterS)
    : describeShareReason('unexpected');
}

/** Words a failed upload or download, and says what became of the user's data. */
export function describeTransferError(error: unknown, direction: 'share' | 'receive'): ErrorText {
  const outcomeText = translate(`sharing.error.outcome.${direction}`);
  if (error instanceof PackageError) return describeRefusal(error, outcomeText);
  const { title, message } = describeShareError(error);
  return { title, message: `${outcomeText} ${message}` };
}
