import type { Runtime } from '../runtime';

export interface DeletionResult {
  /** True when a share code could not be revoked and works until it expires. */
  hasLiveShare: boolean;
}

export async function deleteTrip({ sharing, trips }: Runtime, tripId: string): Promise<DeletionResult> {
  const isRevoked = await sharing.revokeTripShare(tripId);
  await trips.removeTrip(tripId);
  return { hasLiveShare: !isRevoked };
}
