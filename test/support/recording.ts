import { deliverFixes } from '../../dev/simulator/recordTrackLog';
import { createHeadlessServices } from '../../dev/standIns/createHeadlessServices';
import { launchHeadlessApp, type HeadlessApp } from '../../dev/standIns/headlessApp';
import type { RawFix } from '../../src/lib/model/sensorReadings';
import { readTrackPoints } from '../../src/storage/trackRepository';
import { createRuntime } from '../../src/store/createRuntime';
import { START_TIME_MS } from './fixes';

export async function launchRecordingApp() {
  const app = await launchHeadlessApp({ startTimeMs: START_TIME_MS });
  return { ...app, tripId: await app.runtime.recording.startTrip() };
}

/** Kills `app`, then launches as the location task does: in the background, without starting the runtime. */
export async function relaunchInBackground({ services: killed }: HeadlessApp): Promise<HeadlessApp> {
  killed.faults.setPlan(() => 'kill');
  const services = createHeadlessServices({ disk: killed.disk, startTimeMs: killed.clock.getTimeMs() });
  await services.location.startTask();
  services.lifecycle.setVisibility('background');
  return { services, runtime: createRuntime(services) };
}

export async function readStoredPoints({ runtime }: HeadlessApp, tripId: string) {
  return (await readTrackPoints(runtime.database, tripId)).points;
}

export async function saveAndReadTrip(app: HeadlessApp) {
  const tripId = await app.runtime.recording.saveTrip('Test trip');
  return { trip: app.runtime.trips.findTrip(tripId)!, points: await readStoredPoints(app, tripId) };
}

export async function recordFixes(fixes: RawFix[]) {
  const app = await launchRecordingApp();
  await deliverFixes(app, fixes);
  return { app, ...(await saveAndReadTrip(app)) };
}
