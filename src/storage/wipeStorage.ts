import { logError } from '../lib/async/logError';
import { MEDIA_DIRECTORY } from '../lib/model/filePath';
import { CAPTURE_DIRECTORY } from '../lib/waypoints/attachment';
import type { FileStore } from '../services/fileStore';
import type { Database } from './database';
import { getHoleshotCollection } from './holeshotRepository';
import { getTripCollection } from './tripRecords';

/** Exists while a wipe is under way. */
const WIPE_MARKER_KEY = 'wipe/pending';

async function removeAllData(database: Database, files: FileStore): Promise<void> {
  // The owner records go first, so that a failure leaves no half record in view.
  const ownerCollections = [getTripCollection(database), getHoleshotCollection(database)];
  await database.remove(ownerCollections.flatMap(({ listIds, getKey }) => listIds().map(getKey)));
  await database.remove(database.listKeys('').filter((key) => key !== WIPE_MARKER_KEY));
  await files.remove(MEDIA_DIRECTORY);
  await files.remove(CAPTURE_DIRECTORY);
  await database.remove([WIPE_MARKER_KEY]);
}

/** Removes every record and media file. Exported packages stay. */
export async function wipeStorage(database: Database, files: FileStore): Promise<void> {
  try {
    await database.write([[WIPE_MARKER_KEY, '{}']]);
    await removeAllData(database, files);
  } catch (error) {
    // The app stays in use, so the next launch must not wipe what is recorded from now on.
    await database.remove([WIPE_MARKER_KEY]).catch(logError);
    throw error;
  }
}

/** Completes a wipe that a kill interrupted. */
export async function completePendingWipe(database: Database, files: FileStore): Promise<void> {
  const [marker] = await database.read([WIPE_MARKER_KEY]);
  if (marker !== null) await removeAllData(database, files);
}
