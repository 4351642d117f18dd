import { createEmitter } from '../../src/lib/async/emitter';
import type { RawFix } from '../../src/lib/model/sensorReadings';
import type { LocationAccess, LocationService } from '../../src/services/location';
import type { AppLifecycle } from '../../src/services/system';

export interface SimulatedLocation extends LocationService {
  setAccess(access: LocationAccess): void;
  /** Delivers to the foreground watchers and to the task, as the phone does. Resolves when the task has finished. */
  emitFixes(fixes: RawFix[]): Promise<void>;
  isTaskRunning(): boolean;
  getWatcherCount(): number;
}

export function createSimulatedLocation(lifecycle: AppLifecycle): SimulatedLocation {
  const watchedFixes = createEmitter<RawFix>();
  let access: LocationAccess = 'granted';
  let taskListener: ((fixes: RawFix[]) => Promise<void>) | null = null;
  let isTaskRunning = false;
  let watcherCount = 0;

  function checkAccess(): void {
    if (access !== 'granted' && access !== 'approximate') throw new Error(`location access is ${access}`);
  }

  return {
    getAccess: async () => access,
    async requestAccess() {
      if (access === 'undetermined') access = 'granted';
      return access;
    },
    async enableServices() {
      if (access === 'servicesOff') access = 'granted';
    },
    async watchFixes(listener) {
      checkAccess();
      const unsubscribe = watchedFixes.subscribe(listener);
      watcherCount++;
      return () => {
        watcherCount--;
        unsubscribe();
      };
    },
    setTaskListener(listener) {
      taskListener = listener;
    },
    async startTask() {
      checkAccess();
      if (lifecycle.getVisibility() === 'background')
        throw new Error('the task cannot start in the background');
      isTaskRunning = true;
    },
    async stopTask() {
      isTaskRunning = false;
    },
    setAccess(nextAccess) {
      access = nextAccess;
    },
    async emitFixes(fixes) {
      if (access !== 'granted') return;
      if (lifecycle.getVisibility() !== 'background') fixes.forEach(watchedFixes.emit);
      if (isTaskRunning) await taskListener?.(fixes);
    },
    isTaskRunning: () => isTaskRunning,
    getWatcherCount: () => watcherCount,
  };
}
