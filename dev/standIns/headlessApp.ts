import { createRuntime } from '../../src/store/createRuntime';
import type { Runtime } from '../../src/store/runtime';
import {
  createHeadlessServices,
  type HeadlessOptions,
  type HeadlessServices,
} from './createHeadlessServices';

export interface HeadlessApp {
  services: HeadlessServices;
  runtime: Runtime;
}

export async function launchHeadlessApp(options?: HeadlessOptions): Promise<HeadlessApp> {
  const services = createHeadlessServices(options);
  const runtime = createRuntime(services);
  await runtime.start();
  return { services, runtime };
}

/** Kills `app`, so that none of its later writes land, and launches again on the same disk. */
export function relaunchHeadlessApp({ services }: HeadlessApp): Promise<HeadlessApp> {
  services.faults.setPlan(() => 'kill');
  return launchHeadlessApp({
    disk: services.disk,
    startTimeMs: services.clock.getTimeMs(),
    platform: services.system.platform,
  });
}
