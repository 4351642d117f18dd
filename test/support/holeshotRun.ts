import type { LaunchOptions } from '../../dev/simulator/launchModel';
import { armForLaunchLog, deliverLaunchLog, type LaunchLog } from '../../dev/simulator/replayLaunch';
import { buildLaunchLog, LOG_START_MS } from './launches';

/** Arms a run on the log, and records each phase that it passes through. */
export async function armRun(options?: Partial<LaunchOptions>, editLog = (log: LaunchLog) => log) {
  const log = editLog(buildLaunchLog(options));
  const app = await armForLaunchLog(log);
  const { holeshots } = app.runtime;
  const phases = [holeshots.runState.getState().phase];
  holeshots.runState.subscribe(({ phase }) => phase !== phases.at(-1) && phases.push(phase));
  return {
    app,
    ...app.services,
    ...app.runtime,
    phases,
    playUntil: (tS = Infinity) => deliverLaunchLog(app, log, LOG_START_MS + tS * 1000),
    getState: holeshots.runState.getState,
    getResult: () => holeshots.state.getState().records[0]?.holeshot,
  };
}
