import { launchHeadlessApp, type HeadlessApp } from '../../dev/standIns/headlessApp';
import type { TaskOptions } from '../../src/lib/async/task';
import type { ShareFunctionName } from '../../src/lib/share/shareContract';
import type { ShareError } from '../../src/lib/share/shareError';
import { getNoteCollection, getWaypointCollection } from '../../src/storage/tripRecords';
import { buildNote, buildTrip, buildWaypoint } from './records';

/** Adds a saved trip with one waypoint and one text note, and returns its id. */
export async function addTripWithNote({ runtime }: HeadlessApp) {
  const trip = buildTrip();
  const waypoint = buildWaypoint(trip.id);
  const note = buildNote(waypoint.id);
  await getWaypointCollection(runtime.database, trip.id).write(waypoint.id, waypoint);
  await getNoteCollection(runtime.database, trip.id).write(note.id, note);
  await runtime.trips.addTrip(trip);
  return trip.id;
}

export async function launchSender() {
  const app = await launchHeadlessApp();
  return { ...app, tripId: await addTripWithNote(app) };
}

/** Resolves to the trip's new code. */
export async function shareTrip({ runtime }: HeadlessApp, tripId: string) {
  await runtime.sharing.sender.shareTrip(tripId);
  return runtime.trips.findTrip(tripId)!.sharedCode!;
}

/** Shares a trip from a phone of its own. */
export async function launchSharedSender() {
  const sender = await launchSender();
  return { ...sender, code: await shareTrip(sender, sender.tripId) };
}

/** Makes the next call of the function `name` reject with `error`, before or after it takes effect. */
export function failNextCall(
  { services: { shareApi } }: HeadlessApp,
  name: ShareFunctionName,
  error: ShareError,
  { isAfterEffect = false } = {},
) {
  const { call } = shareApi;
  shareApi.call = async (calledName, request) => {
    if (calledName !== name) return call(calledName, request);
    shareApi.call = call;
    if (isAfterEffect) await call(calledName, request);
    throw error;
  };
}

interface HeldTransfer extends Required<TaskOptions> {
  /** Moves the bytes without settling the held promise, as when the app is not told. */
  finishSilently(): Promise<void>;
}

/** Makes the next transfer never settle, and resolves when it starts. */
export function holdNextTransfer({ services: { packageStore } }: HeadlessApp, method: 'put' | 'get') {
  const transfer = packageStore[method];
  return new Promise<HeldTransfer>((resolve) => {
    packageStore[method] = (target, path, options) => {
      packageStore[method] = transfer;
      resolve({ ...(options as Required<TaskOptions>), finishSilently: () => transfer(target, path, {}) });
      return new Promise(() => {});
    };
  });
}
