import pLimit, { type LimitFunction } from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { logError } from '../../lib/async/logError';
import { ShareError } from '../../lib/share/shareError';
import { isPendingShare } from '../../lib/share/shareRecord';
import type { OwnedShares } from './ownedShares';
import { requireConnection } from './requireConnection';
import { createShareUploader, type UploadProgress, type UploadTask } from './shareUploader';
import type { SharingDependencies } from './sharingDependencies';

export type Upload = UploadProgress | { phase: 'failed'; error: unknown };

interface UploadState {
  uploadsByTripId: Readonly<Record<string, Upload | undefined>>;
}

export interface ShareSender {
  /** An upload continues when its screen closes. It leaves this state when it succeeds or is cancelled. */
  state: StoreApi<UploadState>;
  /** Starts or retries the upload. Never rejects: a failure goes into the state. */
  shareTrip(tripId: string): Promise<void>;
  /** Settles an upload that an earlier launch left pending, if the trip has one. Never rejects. */
  resumeShare(tripId: string): Promise<void>;
  /** Leaves the state at once, and resolves when the pending share is discarded. Never rejects. */
  cancelUpload(tripId: string): Promise<void>;
  /** Cancels the trip's upload and revokes its code. Rejects when the code may still work. */
  stopSharing(tripId: string): Promise<void>;
  /** Aborts every upload and discards no share. */
  reset(): void;
}

export function createShareSender(dependencies: SharingDependencies, shares: OwnedShares): ShareSender {
  const uploader = createShareUploader(dependencies, shares);
  const state = createStore<UploadState>(() => ({ uploadsByTripId: {} }));
  const controllersByTripId = new Map<string, AbortController>();
  const queuesByTripId = new Map<string, LimitFunction>();

  /** One trip's operations run in order, so a new upload waits for the clean-up of a cancelled one. */
  function enqueueOperation(tripId: string, operation: () => Promise<void>): Promise<void> {
    const enqueue = queuesByTripId.get(tripId) ?? pLimit(1);
    queuesByTripId.set(tripId, enqueue);
    return enqueue(operation);
  }

  function setUpload(tripId: string, upload: Upload | undefined): void {
    state.setState(({ uploadsByTripId }) => ({ uploadsByTripId: { ...uploadsByTripId, [tripId]: upload } }));
  }

  /** Aborts whatever of the upload still runs, and so also mutes its later events. */
  function endUpload(tripId: string, outcome?: Upload): void {
    controllersByTripId.get(tripId)?.abort();
    controllersByTripId.delete(tripId);
    setUpload(tripId, outcome);
  }

  async function runUpload(
    tripId: string,
    initialProgress: UploadProgress,
    upload: (task: UploadTask) => Promise<void>,
  ): Promise<void> {
    if (controllersByTripId.has(tripId)) return;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: UploadProgress): void => {
      if (!signal.aborted) setUpload(tripId, progress);
    };
    controllersByTripId.set(tripId, controller);
    onProgress(initialProgress);

    try {
      await enqueueOperation(tripId, () =>
        requireConnection(dependencies.services.connectivity, () => upload({ tripId, signal, onProgress })),
      );
      if (!signal.aborted) endUpload(tripId);
    } catch (error) {
      if (signal.aborted) return;
      if (!(error instanceof ShareError)) logError(error);
      endUpload(tripId, { phase: 'failed', error });
    }
  }

  return {
    state,
    shareTrip: (tripId) =>
      runUpload(tripId, { phase: 'preparing', fraction: 0 }, async (task) => {
        if (!(await uploader.completePendingShare(task))) await uploader.uploadTrip(task);
      }),
    async resumeShare(tripId) {
      if (state.getState().uploadsByTripId[tripId] || !shares.listRecords(tripId).some(isPendingShare))
        return;
      await runUpload(tripId, { phase: 'finishing', fraction: 1 }, async (task) => {
        const isCompleted = await uploader.completePendingShare(task);
        if (!isCompleted) throw new ShareError('notUploaded', 'the app ended during the upload');
      });
    },
    cancelUpload(tripId) {
      endUpload(tripId);
      return enqueueOperation(tripId, async () => {
        for (const record of shares.listRecords(tripId).filter(isPendingShare))
          await shares.revokeShare(record);
      }).catch(logError);
    },
    stopSharing(tripId) {
      endUpload(tripId);
      return enqueueOperation(tripId, async () => {
        for (const record of shares.listRecords(tripId)) await shares.revokeShare(record);
      });
    },
    reset() {
      for (const tripId of [...controllersByTripId.keys()]) endUpload(tripId);
      state.setState({ uploadsByTripId: {} });
    },
  };
}
