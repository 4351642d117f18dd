import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { logError } from '../../lib/async/logError';
import { toIsoDateTime } from '../../lib/model/fields';
import { createDefaultTripName } from '../../lib/places/tripName';
import type { FilteredFix } from '../../lib/track/fixFilter';
import { createLiveRoute, EMPTY_LIVE_ROUTE, extendLiveRoute } from '../../lib/track/liveRoute';
import { completeStatistics, EMPTY_TOTALS } from '../../lib/track/trackStatistics';
import { EMPTY_CHECKPOINT, readTrackCheckpoint } from '../../storage/trackRepository';
import { getTripRecordGroup } from '../../storage/tripRecords';
import type { GpsModule } from '../gps/createGpsModule';
import type { MotionModule } from '../motion/createMotionModule';
import type { OverviewModule } from '../overviews/createOverviewModule';
import type { StoreContext } from '../storeContext';
import type { TripStore } from '../tripStore';
import { createNewTrip } from './newTrip';
import { createOpenTrack, type OpenTrack } from './openTrack';
import { createRecorderInputs } from './recorderInputs';
import { RecordingError } from './recordingError';
import type { RecordingModule, RecordingState, RecordingStatus } from './recordingTypes';

export type { RecordingModule };

/** The fourth fix at 1 Hz reaches this even when it is early, so a kill loses less than 5 s. */
const FLUSH_INTERVAL_MS = 3500;

const IDLE_STATE: RecordingState = {
  status: 'idle',
  tripId: null,
  statistics: completeStatistics(EMPTY_TOTALS),
  route: EMPTY_LIVE_ROUTE,
  writeStatus: 'ok',
};

interface RecordingDependencies extends StoreContext {
  trips: TripStore;
  motion: MotionModule;
  gps: GpsModule;
  overviews: OverviewModule;
}

export function createRecordingModule(dependencies: RecordingDependencies): RecordingModule {
  const { services, database, pendingOperations, formatDate, trips, motion, gps, overviews } = dependencies;
  const { clock, lifecycle } = services;
  const state = createStore<RecordingState>(() => IDLE_STATE);
  const inputs = createRecorderInputs(services.location, gps, motion);
  /** Every write and change of status waits here, so that a late flush cannot undo Save or Discard. */
  const enqueue = pLimit(1);
  let track: OpenTrack | null = null;
  let lastFlushTimeMs = -Infinity;
  /** True after the task has relaunched the app in the background, until the user opens it. */
  let isRecordingHeadless = false;

  function requireTrack(): OpenTrack {
    if (!track) throw new RecordingError('noTrip');
    return track;
  }

  function publishStatus(
    openTrack: OpenTrack,
    status: RecordingStatus,
    route = state.getState().route,
  ): void {
    const statistics = completeStatistics(openTrack.getCurrentTotals());
    state.setState({ status, tripId: openTrack.tripId, statistics, route });
  }

  async function writeChanges(openTrack: OpenTrack): Promise<void> {
    await openTrack.flush();
    const { status } = state.getState();
    if (
      (status === 'recording' || status === 'paused') &&
      trips.findTrip(openTrack.tripId)?.status !== status
    ) {
      await trips.updateTrip(openTrack.tripId, { status });
    }
  }

  /** Retries once, without a timer, as none runs in the background. */
  async function flushWithRetry(): Promise<void> {
    if (!track) return;
    for (const writeStatus of ['ok', 'retried'] as const) {
      try {
        await writeChanges(track);
        state.setState({ writeStatus });
        return;
      } catch (error) {
        logError(error);
        state.setState({ writeStatus: 'failing' });
      }
    }
  }

  const flushPoints = (): Promise<void> => enqueue(flushWithRetry);

  function recordFix(fix: FilteredFix): void {
    if (!track) return;
    if (isRecordingHeadless && !track.isInSegment()) track.startSegment(fix.timestampMs);
    const point = track.appendFix(fix, motion.getAttitude(fix.timestampMs));
    if (!point) return;
    const { status, route } = state.getState();
    publishStatus(track, status, extendLiveRoute(route, point));
    if (point.timestampMs - lastFlushTimeMs < FLUSH_INTERVAL_MS) return;
    lastFlushTimeMs = point.timestampMs;
    void flushPoints();
  }

  /** Ends the open segment, if any, and switches the task and the sensors off. */
  async function haltRecording(): Promise<void> {
    const { status } = state.getState();
    // Nothing shows that a headless process went on receiving after its last fix.
    track?.endSegment(isRecordingHeadless ? 'lastPoint' : 'now');
    isRecordingHeadless = false;
    if (track) publishStatus(track, status === 'recording' ? 'paused' : status);
    await inputs.stop();
  }

  /** Takes up the newest trip that was left open, or becomes idle. */
  async function recoverOpenTrip(): Promise<void> {
    track = null;
    lastFlushTimeMs = -Infinity;
    state.setState({ status: 'idle', tripId: null, writeStatus: 'ok' });
    const trip = trips.state.getState().trips.find(({ status }) => status !== 'saved');
    if (!trip) return;
    track = createOpenTrack(dependencies, trip.id, await readTrackCheckpoint(database, trip.id));
    isRecordingHeadless = trip.status === 'recording' && lifecycle.getVisibility() === 'background';
    publishStatus(track, 'interrupted', EMPTY_LIVE_ROUTE);
  }

  async function startTrip(): Promise<string> {
    if (track) throw new RecordingError('tripOpen');
    await inputs.start();
    const trip = createNewTrip(dependencies);
    try {
      await pendingOperations.createGroup(getTripRecordGroup(database, trip.id), () => trips.addTrip(trip));
    } catch (error) {
      await inputs.stop();
      throw error;
    }
    track = createOpenTrack(dependencies, trip.id, EMPTY_CHECKPOINT);
    track.startSegment(Date.parse(trip.startedAt));
    publishStatus(track, 'recording', EMPTY_LIVE_ROUTE);
    return trip.id;
  }

  /** Runs on Resume instead of at launch, so that a background launch reads only two chunks. */
  async function restoreRoute(openTrack: OpenTrack): Promise<void> {
    state.setState({ route: createLiveRoute((await openTrack.readContent()).points) });
  }

  async function writeOverview(openTrack: OpenTrack): Promise<void> {
    const { points, unreadableChunkCount } = await openTrack.readContent();
    // Otherwise it is left to the rebuild, which also stores unreadableChunkCount.
    if (unreadableChunkCount === 0) await overviews.writeOverview(openTrack.tripId, points);
  }

  async function resumeTrip(): Promise<void> {
    const openTrack = requireTrack();
    if (state.getState().status === 'recording') return;
    await haltRecording();
    if (state.getState().status === 'interrupted') await restoreRoute(openTrack).catch(logError);
    await inputs.start();
    openTrack.startSegment(clock.getTimeMs());
    publishStatus(openTrack, 'recording');
    await flushWithRetry();
  }

  async function saveTrip(name: string): Promise<string> {
    const openTrack = requireTrack();
    const { tripId } = openTrack;
    if (!openTrack.getFirstPoint()) throw new RecordingError('noFix');
    await haltRecording();
    await openTrack.flush();
    // A missing overview is rebuilt when it is needed, so it must not keep the trip from being saved.
    await writeOverview(openTrack).catch(logError);
    await trips.updateTrip(tripId, {
      ...state.getState().statistics,
      name: name.trim(),
      status: 'saved',
      endedAt: toIsoDateTime(openTrack.getEndTimeMs()),
      startPlaceName: await openTrack.findStartPlaceName(),
    });
    await recoverOpenTrip().catch(logError);
    return tripId;
  }

  async function discardTrip(): Promise<void> {
    if (!track) return;
    await haltRecording();
    await trips.removeTrip(track.tripId);
    await recoverOpenTrip().catch(logError);
  }

  gps.subscribeToFixes(({ filteredFixes }) => filteredFixes.forEach(recordFix));

  lifecycle.subscribe((visibility) => {
    void enqueue(async () => {
      if (visibility === 'active' && isRecordingHeadless) await haltRecording();
      await flushWithRetry();
    });
  });

  return {
    state,
    hydrate: () =>
      enqueue(async () => {
        if (track) await haltRecording();
        state.setState(IDLE_STATE);
        await recoverOpenTrip();
        if (!isRecordingHeadless) await inputs.stop();
      }),
    startTrip: () => enqueue(startTrip),
    pauseTrip: () =>
      enqueue(async () => {
        if (state.getState().status !== 'recording') return;
        await haltRecording();
        await flushWithRetry();
      }),
    resumeTrip: () => enqueue(resumeTrip),
    async suggestTripName() {
      const openTrack = requireTrack();
      const trip = trips.findTrip(openTrack.tripId);
      if (!trip) throw new RecordingError('noTrip');
      return createDefaultTripName(
        { ...trip, startPlaceName: await openTrack.findStartPlaceName() },
        formatDate,
      );
    },
    saveTrip: (name) => enqueue(() => saveTrip(name)),
    discardTrip: () => enqueue(discardTrip),
    flushPoints,
    getElapsedS: () => (track?.getCurrentTotals() ?? state.getState().statistics).durationS,
    getCurrentPosition() {
      const reading = gps.getCurrentReading();
      if (!track || !reading) return null;
      const { lat, lon, speedMps } = reading;
      const { distanceM } = state.getState().statistics;
      return { timestampMs: track.toTripTimeMs(reading.timestampMs), lat, lon, speedMps, distanceM };
    },
    acquireRecorderLock: inputs.acquireLock,
    async receiveTaskFixes(fixes) {
      gps.receiveTaskFixes(fixes);
      // Android destroys a headless runtime 2 s after its last event, with whatever it has buffered.
      await (isRecordingHeadless ? flushPoints() : enqueue(() => {}));
    },
  };
}
