import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { formatClockDuration } from '../../lib/units/formatValues';
import { isFileKept, isRetryable } from '../../store/waypoints/attachmentQueue';
import type { AttachmentFailure, PendingAttachment } from '../../store/waypoints/tripContent';
import { useTheme } from '../../theme/theme';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Notice } from '../../ui/Notice';
import { useConfirm } from '../../ui/SheetHost';
import { useFailureToast } from '../../ui/useFailureToast';
import { NoteRowText, OutlineTile, useNoteRowStyles } from './NoteRowLayout';
import { useWaypointFailure } from './useWaypointFailure';

interface FailedAttachmentProps {
  tripId: string;
  attachment: PendingAttachment;
  failure: AttachmentFailure;
}

function describeFailure({ source, durationS }: PendingAttachment, failure: AttachmentFailure): string {
  if (failure !== 'tooLong') return translate(`capture.attachment.${failure}`);
  return translate(source === 'camera' ? 'capture.attachment.tooLongFilmed' : 'capture.attachment.tooLong', {
    duration: formatClockDuration(Math.round(durationS ?? 0)),
  });
}

function FailedAttachment({ tripId, attachment, failure }: FailedAttachmentProps): ReactElement {
  const { saveAttachments, discardAttachment, shareAttachment } = useRuntime().waypoints;
  const requestConfirmation = useConfirm();
  const showFailure = useWaypointFailure();
  const showShareFailure = useFailureToast('capture.attachment.shareFailed');
  const isKept = isFileKept(attachment, failure);
  const isOnlyCopy = isKept && attachment.source !== 'library';
  const kind = translate(`playback.kind.${attachment.kind}`);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed =
      !isOnlyCopy ||
      (await requestConfirmation({
        title: translate('capture.attachment.discardTitle'),
        message: translate('capture.attachment.discardMessage'),
        confirmLabel: translate('capture.attachment.discard'),
        isDestructive: true,
      }));
    if (isConfirmed) await discardAttachment(tripId, attachment.id);
  }

  return (
    <Notice
      tone="poor"
      icon="alert-circle-outline"
      title={translate(isRetryable(failure) ? 'capture.attachment.notSaved' : 'capture.attachment.notAdded', {
        kind,
      })}
      message={describeFailure(attachment, failure)}
    >
      <ButtonRow>
        {isRetryable(failure) && (
          <Button
            label={translate('common.retry')}
            size="compact"
            onPress={() => void saveAttachments(tripId, [attachment.id]).catch(showFailure)}
          />
        )}
        {isOnlyCopy && (
          <Button
            label={translate('capture.attachment.share')}
            size="compact"
            onPress={() => void shareAttachment(tripId, attachment).catch(showShareFailure)}
          />
        )}
        <Button
          label={translate(isKept ? 'capture.attachment.discard' : 'common.dismiss')}
          variant={isKept ? 'destructive' : 'secondary'}
          size="compact"
          onPress={() => void confirmDiscard().catch(showFailure)}
        />
      </ButtonRow>
    </Notice>
  );
}

function ProgressRow({ label }: { label: string }): ReactElement {
  const styles = useNoteRowStyles();
  const { colors } = useTheme();
  return (
    <View accessible aria-busy aria-live="polite" style={styles.row}>
      <View style={styles.content}>
        <OutlineTile>
          <ActivityIndicator color={colors.primary} />
        </OutlineTile>
        <NoteRowText title={label} />
      </View>
    </View>
  );
}

interface PendingAttachmentsProps {
  tripId: string;
  attachments: readonly PendingAttachment[];
}

export function PendingAttachments({ tripId, attachments }: PendingAttachmentsProps): ReactElement {
  const isLibraryOpen = useStore(
    useRuntime().waypoints.pickerState,
    ({ openChoice }) => openChoice === 'library',
  );
  const savingAttachments = attachments.filter(({ failure }) => failure === null);
  const [firstSaving] = savingAttachments;

  return (
    <>
      {attachments.map(
        (attachment) =>
          attachment.failure && (
            <FailedAttachment
              key={attachment.id}
              tripId={tripId}
              attachment={attachment}
              failure={attachment.failure}
            />
          ),
      )}
      {!firstSaving && isLibraryOpen && <ProgressRow label={translate('capture.attachment.preparing')} />}
      {firstSaving && (
        <ProgressRow
          label={
            savingAttachments.length === 1
              ? translate(`capture.attachment.saving.${firstSaving.kind}`)
              : translate('capture.attachment.savingSeveral', { count: savingAttachments.length })
          }
        />
      )}
    </>
  );
}
