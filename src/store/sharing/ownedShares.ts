import { createStore, type StoreApi } from 'zustand/vanilla';

import { logError } from '../../lib/async/logError';
import type { ShareRequests } from '../../lib/share/shareContract';
import { hasShareErrorReason } from '../../lib/share/shareError';
import {
  isLiveShare,
  isPendingShare,
  shareRecordSchema,
  type ShareRecord,
} from '../../lib/share/shareRecord';
import { createCollection } from '../../storage/collection';
import { requireConnection } from './requireConnection';
import type { SharingDependencies } from './sharingDependencies';

/** The shares whose owner token this phone holds. */
export interface OwnedShares {
  state: StoreApi<{ records: readonly ShareRecord[] }>;
  hydrate(): Promise<void>;
  listRecords(tripId: string): ShareRecord[];
  saveRecord(record: ShareRecord): Promise<void>;
  getOwnerRequest(record: ShareRecord): ShareRequests['revokeShare'];
  /** Revokes the share and removes its record. Rejects, and keeps the record, when a live code may still work. */
  revokeShare(record: ShareRecord): Promise<void>;
}

export function createOwnedShares({ services, database, settings, trips }: SharingDependencies): OwnedShares {
  const { clock, connectivity, packageStore, shareApi } = services;
  // Outside the trip's key prefix, so that a code stays revocable after its trip was deleted offline.
  const collection = createCollection(database, 'shares', shareRecordSchema);
  const state: OwnedShares['state'] = createStore(() => ({ records: [] as readonly ShareRecord[] }));

  const listOtherRecords = (code: string): ShareRecord[] =>
    state.getState().records.filter((record) => record.code !== code);
  const hasExpired = (record: ShareRecord): boolean =>
    !isPendingShare(record) && !isLiveShare(record, clock.getTimeMs());
  const getOwnerRequest: OwnedShares['getOwnerRequest'] = ({ code, ownerToken }) => ({
    deviceId: settings.state.getState().deviceId,
    code,
    ownerToken,
  });

  /** The record is authoritative; the trip's fields are a copy of it. */
  async function copyToTrip(tripId: string, share: ShareRecord | null): Promise<void> {
    const sharedCode = share?.code ?? null;
    const trip = trips.findTrip(tripId);
    if (!trip || trip.sharedCode === sharedCode) return;
    await trips.updateTrip(tripId, { sharedCode, shareExpiresAt: share?.expiresAt ?? null }).catch(logError);
  }

  async function removeRecord({ code, tripId }: ShareRecord): Promise<void> {
    await collection.remove(code);
    state.setState({ records: listOtherRecords(code) });
    if (trips.findTrip(tripId)?.sharedCode === code) await copyToTrip(tripId, null);
  }

  async function revokeOnServer(record: ShareRecord): Promise<void> {
    try {
      const { deleteTarget } = await shareApi.call('revokeShare', getOwnerRequest(record));
      if (deleteTarget) packageStore.delete(deleteTarget).catch(logError);
    } catch (error) {
      // The server has already removed the share.
      if (!hasShareErrorReason(error, 'notOwner')) throw error;
    }
  }

  return {
    state,
    async hydrate() {
      const { values } = await collection.readMany();
      state.setState({ records: values });
      for (const record of values.filter(hasExpired)) await removeRecord(record).catch(logError);
    },
    listRecords: (tripId) => state.getState().records.filter((record) => record.tripId === tripId),
    async saveRecord(record) {
      await collection.write(record.code, record);
      state.setState({ records: [record, ...listOtherRecords(record.code)] });
      if (!isPendingShare(record)) await copyToTrip(record.tripId, record);
    },
    getOwnerRequest,
    async revokeShare(record) {
      if (!hasExpired(record)) {
        const revocation = requireConnection(connectivity, () => revokeOnServer(record));
        // Nobody has seen a pending code, and the server removes an abandoned share by itself.
        await (isPendingShare(record) ? revocation.catch(logError) : revocation);
      }
      await removeRecord(record);
    },
  };
}
