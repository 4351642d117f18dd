import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { deviceViews } from '../src/services/device/deviceViews';
import { mountApp } from '../src/shell/mountApp';
import { createRuntime } from '../src/store/createRuntime';
import { startBoatSimulator } from './simulator/boatSimulator';
import { scenarioSchema } from './simulator/scenario';
import { createLocalShareApi } from './standIns/sharing/createLocalShareApi';

/** For a development build: simulated GPS and motion, sharing on the local emulators, and everything else real. */
export function startOnPhone(): void {
  const services = createDeviceServices();
  const scenario = scenarioSchema.parse({});
  const { clock, location, motionSensor } = startBoatSimulator({
    getScenario: () => scenario,
    lifecycle: services.lifecycle,
  });
  mountApp(
    createRuntime({ ...services, clock, location, motionSensor, shareApi: createLocalShareApi() }),
    deviceViews,
  );
}
