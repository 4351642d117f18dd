import { logError } from '../../src/lib/async/logError';
import type { RawFix } from '../../src/lib/model/sensorReadings';
import type { Clock } from '../../src/services/clock';
import { deviceClock } from '../../src/services/device/deviceClock';
import type { AppLifecycle } from '../../src/services/system';
import { createManualClock } from '../standIns/manualClock';
import { createSimulatedLocation, type SimulatedLocation } from '../standIns/simulatedLocation';
import { createSimulatedMotionSensor, type SimulatedMotionSensor } from '../standIns/simulatedMotionSensor';
import { createBoatState, stepBoat, type BoatState } from './boatModel';
import { computeMotionSample } from './motionModel';
import type { Scenario } from './scenario';

const TICK_INTERVAL_MS = 20;
const FIX_INTERVAL_MS = 1000;
/** Bounds the work after the tab was throttled. */
const MAX_STEPS_PER_TICK = 500;
const ACCURACY_M = { good: 4, fair: 18, poor: 42 };

/** What the simulator needs to carry on after a kill. */
export interface SimulatorSnapshot {
  boat: BoatState;
  /** Simulated time minus real time. */
  clockOffsetMs: number;
}

interface SimulatorOptions {
  getScenario: () => Scenario;
  lifecycle: AppLifecycle;
  snapshot?: SimulatorSnapshot;
  saveSnapshot?: (snapshot: SimulatorSnapshot) => void;
}

export interface BoatSimulator {
  /** Advances with the sensors, so a slow frame delays both and never looks like a GPS loss. */
  clock: Clock;
  location: SimulatedLocation;
  motionSensor: SimulatedMotionSensor;
  /** Replays `fixes` from now, while the scenario's boat is `log`. */
  playLog(fixes: RawFix[]): void;
  getRemainingLogCount(): number;
}

export function startBoatSimulator({
  getScenario,
  lifecycle,
  snapshot,
  saveSnapshot,
}: SimulatorOptions): BoatSimulator {
  const clock = createManualClock(Date.now() + Math.max(0, snapshot?.clockOffsetMs ?? 0));
  const location = createSimulatedLocation(lifecycle);
  const motionSensor = createSimulatedMotionSensor(lifecycle);
  let boat = snapshot?.boat ?? createBoatState(getScenario());
  let nextFixTimeMs = clock.getTimeMs();
  let previousTickMs = Date.now();
  let backlogMs = 0;
  /** In reverse order, so the next fix is popped. */
  let remainingLog: RawFix[] = [];

  function takeDueFixes({ boat: mode, gps }: Scenario, timeMs: number): RawFix[] {
    const fixes: RawFix[] = [];
    while (mode === 'log' && (remainingLog.at(-1)?.timestampMs ?? Infinity) <= timeMs)
      fixes.push(...remainingLog.splice(-1));
    if (timeMs >= nextFixTimeMs) {
      nextFixTimeMs = timeMs + FIX_INTERVAL_MS;
      const { lat, lon, speedMps, courseDeg } = boat;
      if (mode !== 'log' && gps !== 'lost') {
        fixes.push({
          timestampMs: timeMs,
          lat,
          lon,
          speedMps,
          courseDeg: speedMps > 0 ? courseDeg : null,
          accuracyM: ACCURACY_M[gps],
        });
      }
    }
    return gps === 'lost' ? [] : fixes;
  }

  function runStep(scenario: Scenario, stepMs: number): void {
    boat = stepBoat(boat, scenario, stepMs / 1000);
    clock.advanceTime(stepMs);
    // A log has no motion data, and the model's would contradict its speeds.
    if (scenario.boat !== 'log')
      motionSensor.emitSample(computeMotionSample(boat, clock.getTimeMs(), scenario));
    const fixes = takeDueFixes(scenario, clock.getTimeMs());
    if (fixes.length === 0) return;
    location.emitFixes(fixes).catch(logError);
    saveSnapshot?.({ boat, clockOffsetMs: clock.getTimeMs() - Date.now() });
  }

  setInterval(() => {
    const scenario = getScenario();
    const stepMs = scenario.timeScale > 5 ? 200 : TICK_INTERVAL_MS;
    backlogMs = Math.min(
      backlogMs + (Date.now() - previousTickMs) * scenario.timeScale,
      MAX_STEPS_PER_TICK * stepMs,
    );
    previousTickMs = Date.now();
    for (; backlogMs >= stepMs; backlogMs -= stepMs) runStep(scenario, stepMs);
  }, TICK_INTERVAL_MS);

  return {
    clock: { ...clock, getUtcOffsetMinutes: deviceClock.getUtcOffsetMinutes },
    location,
    motionSensor,
    playLog(fixes) {
      const shiftMs = clock.getTimeMs() + FIX_INTERVAL_MS - (fixes[0]?.timestampMs ?? 0);
      remainingLog = fixes.map((fix) => ({ ...fix, timestampMs: fix.timestampMs + shiftMs })).reverse();
    },
    getRemainingLogCount: () => remainingLog.length,
  };
}
