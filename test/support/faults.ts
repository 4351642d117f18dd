import { range } from 'd3-array';

import type { Fault } from '../../dev/standIns/faultInjector';
import { launchHeadlessApp, relaunchHeadlessApp, type HeadlessApp } from '../../dev/standIns/headlessApp';
import { listStoredItems } from './packages';

export const FAULTS: Fault[] = ['kill', 'reject', 'rejectAfterEffect'];

export interface FaultOutcome {
  /** The app at its next launch. */
  app: HeadlessApp;
  hasResolved: boolean;
  earlierItems: string[];
}

/** Runs the task on a fresh phone once for each of its writes, with `fault` at that write. */
export async function injectAtEachWrite(
  fault: Fault,
  prepareTask: (app: HeadlessApp) => Promise<() => Promise<unknown>>,
): Promise<FaultOutcome[]> {
  async function runWithFault(faultIndex: number) {
    const app = await launchHeadlessApp();
    const runTask = await prepareTask(app);
    const earlierItems = listStoredItems(app);
    app.services.faults.setPlan((writeIndex) => (writeIndex === faultIndex ? fault : null));
    const [{ status }] = await Promise.allSettled([runTask()]);
    const writeCount = app.services.faults.getWriteCount();
    return {
      app: await relaunchHeadlessApp(app),
      hasResolved: status === 'fulfilled',
      earlierItems,
      writeCount,
    };
  }

  const { writeCount } = await runWithFault(-1);
  const outcomes: FaultOutcome[] = [];
  for (const faultIndex of range(writeCount)) outcomes.push(await runWithFault(faultIndex));
  return outcomes;
}
