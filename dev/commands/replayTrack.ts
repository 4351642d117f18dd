// Records each CSV track log through the app's recorder, reloads the saved trip and prints one JSON line.
// Usage: npm run --silent replay:track -- FILE...
import { readFileSync } from 'node:fs';

import { readTrackPoints } from '../../src/storage/trackRepository';
import { countStoredBytes, recordTrackLog } from '../simulator/recordTrackLog';
import { parseTrackLog } from '../simulator/trackLog';
import { relaunchHeadlessApp } from '../standIns/headlessApp';

async function replayFile(filePath: string): Promise<void> {
  const { app, tripId } = await recordTrackLog(parseTrackLog(readFileSync(filePath, 'utf8')));
  const { runtime, services } = await relaunchHeadlessApp(app);
  const trip = runtime.trips.findTrip(tripId);
  if (!trip) throw new Error(`trip ${tripId} is missing after the relaunch`);
  const { distanceM, avgSpeedMps, maxSpeedMps, maxAccelG } = trip;
  const pointCount = (await readTrackPoints(runtime.database, tripId)).points.length;
  const storedBytes = countStoredBytes(services.disk, tripId);
  console.log(JSON.stringify({ distanceM, avgSpeedMps, maxSpeedMps, maxAccelG, pointCount, storedBytes }));
}

async function replayFiles(filePaths: string[]): Promise<void> {
  if (filePaths.length === 0) throw new Error('usage: npm run replay:track -- FILE...');
  for (const filePath of filePaths) await replayFile(filePath);
}

replayFiles(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
