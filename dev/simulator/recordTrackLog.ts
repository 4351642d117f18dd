import { median, sum } from 'd3-array';
import { millisecondsInDay } from 'date-fns/constants';

import type { RawFix } from '../../src/lib/model/sensorReadings';
import { launchHeadlessApp, type HeadlessApp } from '../standIns/headlessApp';
import type { Disk } from '../standIns/headlessEnvironment';

const MISDATED_FIX_INTERVAL_MS = 1000;

/** Delivers each fix at its own time. The clock never goes back, nor follows a fix that is days off. */
export async function deliverFixes(
  { services }: Pick<HeadlessApp, 'services'>,
  fixes: Iterable<RawFix>,
): Promise<void> {
  for (const fix of fixes) {
    const leadMs = fix.timestampMs - services.clock.getTimeMs();
    services.clock.advanceTime(
      Math.abs(leadMs) > millisecondsInDay ? MISDATED_FIX_INTERVAL_MS : Math.max(0, leadMs),
    );
    await services.location.emitFixes([fix]);
  }
}

/** Starts a trip on a fresh installation at the time of the log's first fix, records the log and saves it. */
export async function recordTrackLog(fixes: RawFix[]): Promise<{ app: HeadlessApp; tripId: string }> {
  const medianTimeMs = median(fixes, ({ timestampMs }) => timestampMs) ?? 0;
  const firstFix = fixes.find(
    ({ timestampMs }) => Math.abs(timestampMs - medianTimeMs) < 30 * millisecondsInDay,
  );
  const app = await launchHeadlessApp({ startTimeMs: firstFix?.timestampMs });
  const { recording } = app.runtime;
  await recording.startTrip();
  await deliverFixes(app, fixes);
  return { app, tripId: await recording.saveTrip(await recording.suggestTripName()) };
}

/** The UTF-8 size of all keys and values that belong to the trip. */
export function countStoredBytes({ valuesByKey }: Disk, tripId: string): number {
  return sum(valuesByKey, ([key, value]) => (key.includes(tripId) ? Buffer.byteLength(key + value) : 0));
}
