import { logError } from '../lib/async/logError';
import { TEMPORARY_DIRECTORY } from '../lib/model/filePath';
import { createDateFormatter } from '../lib/time/dateFormatter';
import type { Services } from '../services/services';
import { createDatabase } from '../storage/database';
import { createPendingOperations } from '../storage/pendingOperations';
import { completePendingWipe } from '../storage/wipeStorage';
import { createGpsModule } from './gps/createGpsModule';
import { createHoleshotModule } from './holeshots/createHoleshotModule';
import { createMotionModule } from './motion/createMotionModule';
import { createOverviewModule } from './overviews/createOverviewModule';
import { createPackageModule } from './packages/createPackageModule';
import { createPlaybackModule } from './playback/createPlaybackModule';
import { createRecordingModule } from './recording/createRecordingModule';
import type { Runtime } from './runtime';
import { createSettingsStore } from './settingsStore';
import { createSharingModule } from './sharing/createSharingModule';
import type { StoreContext } from './storeContext';
import { createTripStore } from './tripStore';
import { createWaypointModule } from './waypoints/createWaypointModule';

/** Each entry point calls this once, outside React, so the screens and the location task share one recorder. */
export function createRuntime(services: Services): Runtime {
  const database = createDatabase(services.keyValueStore);
  const pendingOperations = createPendingOperations(database, services.files, services.system.createId);
  const formatDate = createDateFormatter(services.system.locale);
  const context: StoreContext = { services, database, pendingOperations, formatDate };

  const settings = createSettingsStore(context);
  const trips = createTripStore(context);
  const motion = createMotionModule({ ...context, settings });
  const gps = createGpsModule({ ...context, motion });
  const overviews = createOverviewModule({ ...context, trips });
  const recording = createRecordingModule({ ...context, trips, motion, gps, overviews });
  const playback = createPlaybackModule({ ...context });
  const waypoints = createWaypointModule({ ...context, trips, recording, playback });
  const holeshots = createHoleshotModule({ ...context, settings, motion, gps, recording });
  const packages = createPackageModule({ ...context, trips, overviews, waypoints, holeshots });
  const sharing = createSharingModule({ ...context, settings, trips, waypoints, packages });

  async function hydrateStores(): Promise<void> {
    await database.open();
    await completePendingWipe(database, services.files);
    await pendingOperations.settleAll();
    await services.files.remove(TEMPORARY_DIRECTORY).catch(logError);
    await Promise.all([settings, trips].map((store) => store.hydrate()));
    await Promise.all([motion, gps, recording, playback].map((module) => module.hydrate()));
    await Promise.all([waypoints, holeshots, packages, sharing].map((module) => module.hydrate()));
  }

  let startPromise: Promise<void> | null = null;

  function start(): Promise<void> {
    startPromise ??= hydrateStores().catch((error: unknown) => {
      startPromise = null;
      throw error;
    });
    return startPromise;
  }

  services.location.setTaskListener(async (fixes) => {
    await start();
    await recording.receiveTaskFixes(fixes);
  });

  return {
    ...context,
    settings,
    trips,
    motion,
    gps,
    overviews,
    recording,
    playback,
    waypoints,
    holeshots,
    packages,
    sharing,
    start,
    hydrateStores,
  };
}
