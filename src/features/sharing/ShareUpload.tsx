import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import { PackageError } from '../../lib/package/packageError';
import { hasShareErrorReason } from '../../lib/share/shareError';
import type { Upload } from '../../store/sharing/shareSender';
import type { UploadProgress } from '../../store/sharing/shareUploader';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { CodeTiles } from './CodeTiles';
import { describeTransferError } from './describeShareError';
import { ShareLayout } from './ShareLayout';
import { TransferProgress } from './TransferProgress';
import { useIsShortWindow } from '../../ui/windowSizeHooks';

/** A retry cannot succeed until the trip changes. */
function isOverLimit(error: unknown): boolean {
  return error instanceof PackageError
    ? error.code !== 'insufficientSpace'
    : hasShareErrorReason(error, 'tooLarge');
}

function ProgressCard({ progress }: { progress: UploadProgress }): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <Card>
      <TransferProgress
        label={translate(`sharing.share.${progress.phase}`)}
        fraction={progress.fraction}
        sizeBytes={progress.phase === 'uploading' ? progress.sizeBytes : undefined}
      />
      {!isShortWindow && <CodeTiles code="" />}
      <AppText variant="caption" color="mutedText" isCentered>
        {translate('sharing.share.progressHint')}
      </AppText>
    </Card>
  );
}

function FailureCard({ error }: { error: unknown }): ReactElement {
  const { title, message } = describeTransferError(error, 'share');
  const icon = hasShareErrorReason(error, 'offline') ? 'wifi-off' : 'cloud-alert-outline';
  useAnnouncement(title);
  return (
    <Card role="alert" style={styles.failureCard}>
      <Badge tone="poor" icon={icon} label={translate('sharing.share.failed')} />
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="mutedText" isCentered>
        {message}
      </AppText>
    </Card>
  );
}

export function ShareUpload({ trip, upload }: { trip: Trip; upload: Upload }): ReactElement {
  const { sender } = useRuntime().sharing;
  const canRetry = upload.phase === 'failed' && !isOverLimit(upload.error);
  return (
    <ShareLayout
      trip={trip}
      actions={
        <ButtonRow>
          <Button label={translate('common.cancel')} onPress={() => void sender.cancelUpload(trip.id)} />
          {canRetry && (
            <Button
              label={translate('common.retry')}
              variant="primary"
              icon="refresh"
              onPress={() => void sender.shareTrip(trip.id)}
            />
          )}
        </ButtonRow>
      }
    >
      {upload.phase === 'failed' ? <FailureCard error={upload.error} /> : <ProgressCard progress={upload} />}
    </ShareLayout>
  );
}

const styles = StyleSheet.create({ failureCard: { alignItems: 'center', paddingVertical: SPACE.xl } });
