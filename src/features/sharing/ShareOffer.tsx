import { useCallback, type ReactElement } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { formatFileSize } from '../../i18n/measurements';
import { translate } from '../../i18n/translate';
import type { MediaNote } from '../../lib/model/mediaNote';
import type { Trip } from '../../lib/model/trip';
import { MAX_SHARE_SIZE_BYTES, SHARE_LIFETIME_DAYS } from '../../lib/share/shareContract';
import type { WaypointEntry } from '../../lib/waypoints/waypointEntry';
import { Button } from '../../ui/Button';
import { ControlRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { RetryNotice } from '../../ui/RetryViews';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeading } from '../../ui/SectionHeading';
import { LoadingPanel } from '../../ui/StatusPanel';
import { useAsyncValue } from '../../ui/useAsyncValue';
import { useIsShortWindow } from '../../ui/windowSizeHooks';
import { describeShareReason } from './describeShareError';
import { NoteStrip } from './NoteStrip';
import { OfflineNotice } from './OfflineNotice';
import { ShareLayout } from './ShareLayout';
import { useIsOnline } from './useIsOnline';

const NOTE_KINDS: MediaNote['kind'][] = ['photo', 'video', 'audio', 'text'];

interface TripContents {
  waypoints: readonly WaypointEntry[];
  sizeBytes: number;
}

/** "3 photos, 1 video" */
function describeNotes(notes: readonly MediaNote[]): string {
  if (notes.length === 0) return translate('sharing.share.noNotes');
  return NOTE_KINDS.flatMap((kind) => {
    const count = notes.filter((note) => note.kind === kind).length;
    return count > 0 ? [translate(`sharing.share.noteCount.${kind}`, { count })] : [];
  }).join(', ');
}

function ContentRows({ waypoints, sizeBytes }: TripContents): ReactElement {
  const isShortWindow = useIsShortWindow();
  const notes = waypoints.flatMap((waypoint) => waypoint.notes);
  return (
    <RowGroup>
      <ControlRow
        icon="map-marker-path"
        title={translate('sharing.share.route')}
        hint={translate('sharing.share.routeHint')}
      />
      {waypoints.length > 0 ? (
        <>
          <ControlRow
            icon="map-marker-outline"
            title={translate('sharing.share.waypointCount', { count: waypoints.length })}
            hint={describeNotes(notes)}
          />
          {notes.length > 0 && !isShortWindow && <NoteStrip notes={notes} />}
        </>
      ) : (
        <ControlRow icon="map-marker-off-outline" title={translate('sharing.share.noWaypoints')} />
      )}
      <ControlRow
        icon="cloud-upload-outline"
        title={translate('sharing.share.size', { size: formatFileSize(sizeBytes) })}
        hint={translate('sharing.share.sizeHint', { dayCount: SHARE_LIFETIME_DAYS })}
      />
    </RowGroup>
  );
}

/** Before anything leaves the phone: what the recipient will get, and its size. */
export function ShareOffer({ trip }: { trip: Trip }): ReactElement {
  const { packages, sharing, waypoints } = useRuntime();
  const isOnline = useIsOnline();
  const isShortWindow = useIsShortWindow();
  const contents = useAsyncValue<TripContents>(
    useCallback(
      async () => ({
        waypoints: await waypoints.loadWaypoints(trip.id),
        sizeBytes: await packages.estimateTripPackageSize(trip.id),
      }),
      [packages, waypoints, trip.id],
    ),
  );
  const isTooLarge = contents.status === 'ready' && contents.value.sizeBytes > MAX_SHARE_SIZE_BYTES;

  return (
    <ShareLayout
      trip={trip}
      notices={
        isTooLarge ? (
          <Notice tone="poor" icon="weight" {...describeShareReason('tooLarge')} />
        ) : (
          !isOnline && <OfflineNotice />
        )
      }
      actions={
        <Button
          label={translate('sharing.share.start')}
          variant="primary"
          icon="dialpad"
          isDisabled={contents.status !== 'ready' || isTooLarge || !isOnline}
          onPress={() => void sharing.sender.shareTrip(trip.id)}
        />
      }
    >
      {!isShortWindow && <SectionHeading title={translate('sharing.share.contents')} />}
      {contents.status === 'loading' && <LoadingPanel />}
      {contents.status === 'ready' && <ContentRows {...contents.value} />}
      {contents.status === 'failed' && (
        <RetryNotice
          title={translate('sharing.share.readFailed.title')}
          message={translate('sharing.share.readFailed.message')}
          onRetry={contents.retry}
        />
      )}
    </ShareLayout>
  );
}
