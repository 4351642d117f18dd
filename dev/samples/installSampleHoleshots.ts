import { analyzeRun } from '../../src/lib/holeshot/analyzeRun';
import { toIsoDateTime } from '../../src/lib/model/fields';
import { convertSpeedToMps } from '../../src/lib/units/speed';
import type { Runtime } from '../../src/store/runtime';
import { createPlaningThrust, simulateLaunch, type LaunchOptions } from '../simulator/launchModel';
import { convertLogToRecording } from '../simulator/launchRecording';
import { SAMPLE_HOLESHOT_IDS } from './sampleHoleshotIds';

const SYDNEY_OFFSET_MINUTES = 660;

interface SampleRun {
  id: string;
  name: string;
  notes: string;
  armedAt: string;
  launch: LaunchOptions;
  targetSpeedMps?: number;
  missingFixIndex?: number;
}

const SAMPLE_RUNS: SampleRun[] = [
  {
    id: SAMPLE_HOLESHOT_IDS.fourBlade,
    name: '21-pitch four-blade',
    notes: 'Two aboard, half a tank, trimmed in.',
    armedAt: '2027-01-03T09:12:00+11:00',
    launch: { thrustCurve: createPlaningThrust(0.39, 0.42, 24) },
  },
  {
    id: SAMPLE_HOLESHOT_IDS.fourBladeRepeat,
    name: '21-pitch four-blade',
    notes: 'Same load, into the breeze.',
    armedAt: '2027-01-03T09:07:00+11:00',
    launch: { thrustCurve: createPlaningThrust(0.385, 0.43, 24) },
  },
  {
    id: SAMPLE_HOLESHOT_IDS.threeBlade,
    name: '21-pitch three-blade',
    notes: 'Slips a little over the hump.',
    armedAt: '2027-01-03T08:41:00+11:00',
    launch: { thrustCurve: createPlaningThrust(0.34, 0.48, 28) },
  },
  {
    id: SAMPLE_HOLESHOT_IDS.fullCrew,
    name: '23-pitch, full crew',
    notes: '',
    armedAt: '2026-12-19T10:30:00+11:00',
    launch: { thrustCurve: createPlaningThrust(0.29, 0.48, 29) },
  },
  {
    id: SAMPLE_HOLESHOT_IDS.approximate,
    name: 'Slalom pull-up',
    notes: 'Phone in a pocket.',
    armedAt: '2026-12-19T09:48:00+11:00',
    launch: { thrustCurve: createPlaningThrust(0.3, 0.45, 24), mount: 'noSensor' },
    targetSpeedMps: convertSpeedToMps(30, 'mph'),
    missingFixIndex: 9,
  },
  {
    id: SAMPLE_HOLESHOT_IDS.missed,
    name: 'Ballast tanks full',
    notes: 'Never got over the hump properly.',
    armedAt: '2026-12-19T09:20:00+11:00',
    launch: { thrustCurve: createPlaningThrust(0.19, 0.6, 12), durationS: 39 },
  },
];

/** Each run is a simulated launch, timed by the app's own analysis. */
export async function installSampleHoleshots({ holeshots }: Runtime): Promise<void> {
  for (const [index, run] of SAMPLE_RUNS.entries()) {
    const startTimeMs = Date.parse(run.armedAt);
    const log = simulateLaunch({
      startTimeMs,
      lagS: 0.3,
      speedNoiseMps: 0.08,
      seed: index + 1,
      ...run.launch,
    });
    const fixes = log.fixes.filter((_fix, fixIndex) => fixIndex !== run.missingFixIndex);
    const targetSpeedMps = run.targetSpeedMps ?? log.targetSpeedMps;
    const analysis = analyzeRun(convertLogToRecording({ ...log, fixes, targetSpeedMps }, startTimeMs), 'kmh');
    if (!analysis) throw new Error(`sample run ${run.name} has no result`);

    const { id, name, notes } = run;
    const startedAt = toIsoDateTime(startTimeMs + analysis.launchS * 1000);
    const holeshot = {
      id,
      name,
      notes,
      startedAt,
      utcOffsetMinutes: SYDNEY_OFFSET_MINUTES,
      ...analysis.figures,
    };
    await holeshots.addHoleshot(holeshot, analysis.samples);
  }
}
