import { randomUUID } from 'node:crypto';

import type { SimulatedMedia } from '../../dev/standIns/capture/simulatedMediaPicker';
import { launchHeadlessApp, relaunchHeadlessApp, type HeadlessApp } from '../../dev/standIns/headlessApp';
import type { Trip } from '../../src/lib/model/trip';
import { getWaypointCollection } from '../../src/storage/tripRecords';
import type { PickerChoice } from '../../src/store/waypoints/pickerCapture';
import type { WaypointRef } from '../../src/store/waypoints/waypointEditor';
import { settlePromises } from './fixes';
import { buildTrip, buildWaypoint } from './records';

export interface WaypointApp extends HeadlessApp {
  ref: WaypointRef;
}

/** Adds a saved trip with one empty waypoint. */
export async function addTripWithWaypoint(app: HeadlessApp, overrides?: Partial<Trip>): Promise<WaypointApp> {
  const trip = buildTrip(overrides);
  const waypoint = buildWaypoint(trip.id);
  await getWaypointCollection(app.runtime.database, trip.id).write(waypoint.id, waypoint);
  await app.runtime.trips.addTrip(trip);
  return { ...app, ref: { tripId: trip.id, waypointId: waypoint.id } };
}

export async function launchWithWaypoint(overrides?: Partial<Trip>, platform: 'ios' | 'android' = 'ios') {
  return addTripWithWaypoint(await launchHeadlessApp({ platform }), overrides);
}

export async function relaunch(app: WaypointApp): Promise<WaypointApp> {
  return { ...(await relaunchHeadlessApp(app)), ref: app.ref };
}

export function pickMedia(
  { runtime, services, ref }: WaypointApp,
  choice: PickerChoice,
  media: SimulatedMedia[],
) {
  services.mediaPicker.setNextResult(media);
  return runtime.waypoints.pickMedia(ref, choice);
}

export async function addTextNote({ runtime, ref }: WaypointApp, text: string) {
  const id = randomUUID();
  await runtime.waypoints.saveTextNote(ref.tripId, { id, waypointId: ref.waypointId, text });
  return id;
}

export async function listNotes({ runtime, ref }: WaypointApp) {
  return (await runtime.waypoints.loadWaypoints(ref.tripId)).flatMap(({ notes }) => notes);
}

export async function readContent({ runtime, ref }: WaypointApp) {
  await runtime.waypoints.loadWaypoints(ref.tripId);
  return runtime.waypoints.state.getState().contentByTripId[ref.tripId]!;
}

export function listFiles({ services }: HeadlessApp) {
  return [...services.disk.partsByPath.keys()].sort();
}

/** Advances the clock in steps, so that the code under test can start its next timer after each. */
export async function advanceInSteps({ services }: HeadlessApp, durationMs: number) {
  await settlePromises();
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
    services.clock.advanceTime(100);
    await Promise.resolve();
    await Promise.resolve();
  }
}

export async function recordVoiceMemo(app: WaypointApp, durationMs: number) {
  const outcomes = app.runtime.waypoints.recordVoiceMemo(app.ref);
  // Handled here too, since it may reject before it is returned.
  outcomes.catch(() => {});
  await advanceInSteps(app, durationMs);
  app.runtime.waypoints.stopVoiceMemo();
  return outcomes;
}

/** For tests that inject failures, which the app logs. */
export function silenceErrorLog() {
  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => void jest.restoreAllMocks());
}
