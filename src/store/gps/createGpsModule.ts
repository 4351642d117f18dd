import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter, type Unsubscribe } from '../../lib/async/emitter';
import { logError } from '../../lib/async/logError';
import type { Coordinates } from '../../lib/geo/coordinates';
import type { RawFix } from '../../lib/model/sensorReadings';
import { createLiveReading, FIX_TIMEOUT_MS, type LiveReading } from '../../lib/track/liveReading';
import type { CancelTimer } from '../../services/clock';
import type { LocationAccess } from '../../services/location';
import type { MotionModule } from '../motion/createMotionModule';
import type { StoreContext } from '../storeContext';
import { createFixPipeline, type FixEvent } from './fixPipeline';

interface GpsDependencies extends StoreContext {
  motion: MotionModule;
}

interface GpsState {
  access: LocationAccess;
  /** Null before the first fix, and after 5 s without a usable one. */
  reading: LiveReading | null;
  /** Of the latest fix, even one too inaccurate to use. Null after 5 s without any. */
  accuracyM: number | null;
  /** Whether there has been a reading since the receiver was last switched on. */
  hasHadFix: boolean;
  /** Outlives `reading`. `courseDeg` holds its last value below 2 km/h. */
  lastPosition: (Coordinates & { courseDeg: number | null }) | null;
}

export interface GpsModule {
  state: StoreApi<GpsState>;
  hydrate(): Promise<void>;
  /** Keeps the receiver running in the foreground until every caller has called the returned function. */
  acquire(): Unsubscribe;
  /** Shows the system prompt if it can still be shown, and resolves to the resulting access. */
  requestAccess(): Promise<LocationAccess>;
  /** Opens the system page or dialog that switches location services on. */
  enableServices(): Promise<void>;
  /** `state.reading`, checked against the clock, since no timer expires it in the background. */
  getCurrentReading(): LiveReading | null;
  subscribeToFixes(listener: (event: FixEvent) => void): Unsubscribe;
  /** Takes a batch from the background task. */
  receiveTaskFixes(fixes: readonly RawFix[]): void;
}

export function createGpsModule({ services, motion }: GpsDependencies): GpsModule {
  const { clock, lifecycle, location } = services;
  const state = createStore<GpsState>(() => ({
    access: 'undetermined',
    reading: null,
    accuracyM: null,
    hasHadFix: false,
    lastPosition: null,
  }));
  const events = createEmitter<FixEvent>();
  const consumers = new Set<symbol>();
  const enqueue = pLimit(1);
  let pipeline = createFixPipeline();
  let latestFixTimeMs = -Infinity;
  let stopWatcher: Unsubscribe | null = null;
  let cancelTimeout: CancelTimer | undefined;

  const isCurrent = (timestampMs: number): boolean => clock.getTimeMs() - timestampMs < FIX_TIMEOUT_MS;

  function getCurrentReading(): LiveReading | null {
    const { reading } = state.getState();
    return reading && isCurrent(reading.timestampMs) ? reading : null;
  }

  function expireReading(): void {
    state.setState(({ accuracyM }) => ({
      reading: getCurrentReading(),
      accuracyM: isCurrent(latestFixTimeMs) ? accuracyM : null,
    }));
  }

  /** Without fixes, also polls the access: Android's quick settings change it with no event. */
  function restartTimeout(): void {
    cancelTimeout?.();
    const ageMs = clock.getTimeMs() - (getCurrentReading()?.timestampMs ?? clock.getTimeMs());
    cancelTimeout = clock.startTimer(() => {
      expireReading();
      if (consumers.size > 0) refreshAccess().then(restartTimeout, logError);
    }, FIX_TIMEOUT_MS - ageMs);
  }

  function publishEvent({ rawFix, filteredFixes, isUnconfirmed }: FixEvent): void {
    latestFixTimeMs = rawFix.timestampMs;
    const checkedFixes = filteredFixes.map((fix) => ({
      ...fix,
      accelG: motion.checkAcceleration(fix.accelG, fix.timestampMs),
    }));
    if (isCurrent(rawFix.timestampMs)) {
      const { reading: previousReading, hasHadFix, lastPosition } = state.getState();
      const fix = checkedFixes.at(-1) ?? (isUnconfirmed ? { ...rawFix, accelG: 0 } : null);
      const reading = fix ? createLiveReading(fix, fix.accelG) : previousReading;
      const courseDeg = reading?.headingDeg ?? lastPosition?.courseDeg ?? null;
      state.setState({
        reading,
        accuracyM: rawFix.accuracyM,
        hasHadFix: hasHadFix || fix !== null,
        lastPosition: fix ? { lat: fix.lat, lon: fix.lon, courseDeg } : lastPosition,
      });
    }
    events.emit({ rawFix, filteredFixes: checkedFixes, isUnconfirmed });
  }

  function receiveFixes(fixes: readonly RawFix[], isLive: boolean): void {
    const newEvents = pipeline.processFixes(fixes, clock.getTimeMs(), isLive);
    newEvents.forEach(publishEvent);
    if (newEvents.length > 0) restartTimeout();
  }

  function reconcileWatcher(): Promise<void> {
    return enqueue(async () => {
      // iOS ends a watcher for good when Location is switched off, so each return to the app starts a new one.
      const shouldWatch =
        consumers.size > 0 &&
        state.getState().access === 'granted' &&
        lifecycle.getVisibility() !== 'background';
      if (shouldWatch) {
        stopWatcher ??= await location.watchFixes((fix) => receiveFixes([fix], true));
      } else {
        stopWatcher?.();
        stopWatcher = null;
      }
    }).catch(logError);
  }

  async function applyAccess(access: LocationAccess): Promise<void> {
    if (access !== state.getState().access) state.setState({ access });
    await reconcileWatcher();
  }

  /** Never rejects: when the query fails, the known access stands. */
  function refreshAccess(): Promise<void> {
    return location.getAccess().then(applyAccess, logError);
  }

  lifecycle.subscribe((visibility) => {
    void reconcileWatcher();
    if (visibility !== 'active') return;
    expireReading();
    void refreshAccess();
  });

  return {
    state,
    hydrate: refreshAccess,
    acquire() {
      const consumer = Symbol();
      // A receiver that was off may start with a cached position, which must not join the old fixes.
      if (consumers.size === 0 && !isCurrent(latestFixTimeMs)) pipeline = createFixPipeline();
      consumers.add(consumer);
      restartTimeout();
      void reconcileWatcher();
      return () => {
        if (!consumers.delete(consumer)) return;
        if (consumers.size === 0) state.setState({ hasHadFix: false });
        void reconcileWatcher();
      };
    },
    async requestAccess() {
      const access = await location.requestAccess();
      await applyAccess(access);
      return access;
    },
    async enableServices() {
      await location.enableServices();
      await refreshAccess();
    },
    getCurrentReading,
    subscribeToFixes: events.subscribe,
    receiveTaskFixes: (fixes) => receiveFixes(fixes, false),
  };
}
