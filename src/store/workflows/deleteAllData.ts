import { wipeStorage } from '../../storage/wipeStorage';
import type { Runtime } from '../runtime';
import type { DeletionResult } from './deleteTrip';

/** Returns the app to a fresh install. */
export async function deleteAllData(runtime: Runtime): Promise<DeletionResult> {
  const { services, database, playback, holeshots, recording, sharing } = runtime;
  playback.pauseAll();
  holeshots.cancelRun();
  await recording.discardTrip();
  const areSharesRevoked = await sharing.revokeAllShares();
  try {
    await wipeStorage(database, services.files);
  } finally {
    await runtime.hydrateStores();
  }
  return { hasLiveShare: !areSharesRevoked };
}
