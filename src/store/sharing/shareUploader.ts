import { logError } from '../../lib/async/logError';
import { CancellationError, throwIfCancelled } from '../../lib/async/task';
import type { FilePath } from '../../lib/model/filePath';
import { computeContentHash } from '../../lib/share/contentHash';
import { checkShareSize, type PackageTarget } from '../../lib/share/shareContract';
import { hasShareErrorReason, ShareError } from '../../lib/share/shareError';
import { isPendingShare, type ShareRecord } from '../../lib/share/shareRecord';
import type { OwnedShares } from './ownedShares';
import { runTransfer } from './runTransfer';
import type { SharingDependencies } from './sharingDependencies';

export type UploadProgress =
  | { phase: 'preparing'; fraction: number }
  | { phase: 'uploading'; fraction: number; sizeBytes: number }
  | { phase: 'finishing'; fraction: 1 };

export interface UploadTask {
  tripId: string;
  signal: AbortSignal;
  onProgress(progress: UploadProgress): void;
}

interface ShareUploader {
  /** Builds and uploads the trip's package under a new code, which replaces the trip's earlier one. */
  uploadTrip(task: UploadTask): Promise<void>;
  /** Completes a share whose upload ended unobserved. Resolves to false when the trip has none that can be. */
  completePendingShare(task: UploadTask): Promise<boolean>;
}

export function createShareUploader(
  { services, settings, trips, waypoints, packages }: SharingDependencies,
  shares: OwnedShares,
): ShareUploader {
  const { files, packageStore, shareApi } = services;

  async function completeShare(record: ShareRecord): Promise<string> {
    return (await shareApi.call('completeShare', shares.getOwnerRequest(record))).expiresAt;
  }

  function reportFailure(record: ShareRecord): void {
    shareApi.call('reportShareFailure', shares.getOwnerRequest(record)).catch(logError);
  }

  /** Resolves to the share's expiry. */
  async function transferPackage(
    { signal, onProgress }: UploadTask,
    record: ShareRecord,
    target: PackageTarget,
    path: FilePath,
  ): Promise<string> {
    const { sizeBytes } = record;
    const reportFraction = (fraction: number): void =>
      onProgress({ phase: 'uploading', fraction, sizeBytes });
    reportFraction(0);
    try {
      await runTransfer(services, { signal, onProgress: reportFraction }, (options) =>
        packageStore.put(target, path, options),
      );
    } catch (transferError) {
      if (transferError instanceof CancellationError) throw transferError;
      // iOS can finish an upload while the app sleeps, and an answer can be lost after the last byte.
      return completeShare(record).catch(() => {
        reportFailure(record);
        throw transferError;
      });
    }
    onProgress({ phase: 'finishing', fraction: 1 });
    return completeShare(record);
  }

  /** Settles with `transfer`, or earlier when the share's document shows the outcome. */
  function followShare(code: string, transfer: Promise<string>): Promise<string> {
    let stopWatching: () => void;
    return new Promise<string>((resolve, reject) => {
      transfer.then(resolve, reject);
      stopWatching = shareApi.watchShare(code, ({ status, expiresAt }) => {
        if (status === 'ready') resolve(expiresAt);
        if (status === 'expired') reject(new ShareError('refused', 'the share expired during its upload'));
      });
    }).finally(() => stopWatching());
  }

  async function uploadTrip(task: UploadTask): Promise<void> {
    const { tripId, signal, onProgress } = task;
    const trip = trips.findTrip(tripId);
    if (!trip) throw new Error(`no trip has tripId ${tripId}`);
    checkShareSize(await packages.estimateTripPackageSize(tripId));
    const contentHash = computeContentHash(trip.name, await waypoints.loadWaypoints(tripId));
    const { path, sizeBytes, missingMediaCount, unreadableRecordCount } = await packages.buildTripPackage(
      tripId,
      { signal, onProgress: (fraction) => onProgress({ phase: 'preparing', fraction }) },
    );

    try {
      checkShareSize(sizeBytes);
      throwIfCancelled(signal);
      const earlierRecords = shares.listRecords(tripId);
      const { code, ownerToken, uploadTarget } = await shareApi.call('createShare', {
        deviceId: settings.state.getState().deviceId,
        tripId,
        name: trip.name,
        startedAt: trip.startedAt,
        utcOffsetMinutes: trip.utcOffsetMinutes,
        sizeBytes,
      });
      const omittedItemCount = missingMediaCount + unreadableRecordCount;
      const record = { code, ownerToken, tripId, expiresAt: null, sizeBytes, contentHash, omittedItemCount };
      await shares.saveRecord(record);

      // After createShare, so that a rate limit does not cost the user a working code.
      throwIfCancelled(signal);
      for (const earlierRecord of earlierRecords) await shares.revokeShare(earlierRecord);

      const expiresAt = await followShare(code, transferPackage(task, record, uploadTarget, path));
      throwIfCancelled(signal);
      await shares.saveRecord({ ...record, expiresAt });
    } finally {
      await files.remove(path).catch(logError);
    }
  }

  async function completePendingShare({ tripId, signal, onProgress }: UploadTask): Promise<boolean> {
    const record = shares.listRecords(tripId).find(isPendingShare);
    if (!record) return false;
    onProgress({ phase: 'finishing', fraction: 1 });
    try {
      const expiresAt = await completeShare(record);
      throwIfCancelled(signal);
      await shares.saveRecord({ ...record, expiresAt });
      return true;
    } catch (error) {
      if (!hasShareErrorReason(error, 'notUploaded', 'refused', 'notOwner')) throw error;
      if (hasShareErrorReason(error, 'notUploaded')) reportFailure(record);
      return false;
    }
  }

  return { uploadTrip, completePendingShare };
}
