import { ascending } from 'd3-array';
import { setImmediate } from 'node:timers/promises';
import * as z from 'zod';

import type { HoleshotWithSamples } from '../../src/lib/model/holeshot';
import { convertGravityToOffsets } from '../../src/lib/motion/attitude';
import { convertSpeedFromMps } from '../../src/lib/units/speed';
import { launchHeadlessApp, type HeadlessApp } from '../standIns/headlessApp';

const vectorSchema = z.object({ x: z.number(), y: z.number(), z: z.number() });

export const launchLogSchema = z.object({
  targetSpeedMps: z.number(),
  levelGravity: vectorSchema,
  fixes: z.array(
    z.object({
      timestampMs: z.number(),
      receivedAtMs: z.number(),
      lat: z.number(),
      lon: z.number(),
      speedMps: z.number().nullable(),
      courseDeg: z.number().nullable(),
      accuracyM: z.number(),
    }),
  ),
  motionSamples: z.array(
    z.object({
      timestampMs: z.number(),
      userAcceleration: vectorSchema,
      gravity: vectorSchema,
      rotationRate: vectorSchema,
    }),
  ),
});

/** The sensor data of one launch, as a phone receives it. */
export type LaunchLog = z.infer<typeof launchLogSchema>;

/** Delivers the part of `log` that arrives after the clock's time, up to `endTimeMs`. */
export async function deliverLaunchLog(
  { services }: Pick<HeadlessApp, 'services'>,
  log: LaunchLog,
  endTimeMs = Infinity,
): Promise<void> {
  const { clock, location, motionSensor } = services;
  const startTimeMs = clock.getTimeMs();
  const deliveries = [
    ...log.motionSamples.map((sample) => ({
      timeMs: sample.timestampMs,
      deliver: () => motionSensor.emitSample(sample),
    })),
    ...log.fixes.map(({ receivedAtMs, ...fix }) => ({
      timeMs: receivedAtMs,
      deliver: () => location.emitFixes([fix]),
    })),
  ]
    .filter(({ timeMs }) => timeMs > startTimeMs && timeMs <= endTimeMs)
    .sort((a, b) => ascending(a.timeMs, b.timeMs));

  // The location watcher starts asynchronously.
  await setImmediate();
  for (const { timeMs, deliver } of deliveries) {
    clock.setTime(timeMs);
    await deliver();
  }
}

/** Launches a fresh installation just before the log starts, in km/h and calibrated, with a run armed. */
export async function armForLaunchLog(log: LaunchLog): Promise<HeadlessApp> {
  const firstTimeMs = Math.min(
    log.fixes[0]?.timestampMs ?? Infinity,
    log.motionSamples[0]?.timestampMs ?? Infinity,
  );
  if (firstTimeMs === Infinity) throw new Error('fixes and motionSamples are both empty');
  const app = await launchHeadlessApp({ startTimeMs: firstTimeMs - 1 });
  await app.runtime.settings.updateSettings({
    units: 'kmh',
    defaultTargetKmh: Math.round(convertSpeedFromMps(log.targetSpeedMps, 'kmh')),
    ...convertGravityToOffsets(log.levelGravity),
  });
  app.runtime.holeshots.armRun('Replay');
  return app;
}

/** Runs the log from armed to result, and taps Stop if it ends first. Null when no run was timed. */
export async function replayLaunchLog(log: LaunchLog): Promise<HoleshotWithSamples | null> {
  const app = await armForLaunchLog(log);
  const { holeshots } = app.runtime;
  await deliverLaunchLog(app, log);
  holeshots.stopRun();
  const state = holeshots.runState.getState();
  return state.phase === 'finished' ? holeshots.readHoleshot(state.holeshotId) : null;
}
