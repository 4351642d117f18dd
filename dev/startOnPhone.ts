import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { deviceViews } from '../src/services/device/deviceViews';
import { mountApp } from '../src/shell/mountApp';
import { createRuntime } from '../src/store/createRuntime';
import { startBoatSimulator } from './simulator/boatSimulator';
import { scenarioSchema } from './simulator/scenario';

/** For a development build: simulated GPS and motion, and everything else real. */
export function startOnPhone(): void {
  const services = createDeviceServices();
  const scenario = scenarioSchema.parse({});
  const { clock, location, motionSensor } = startBoatSimulator({
    getScenario: () => scenario,
    lifecycle: services.lifecycle,
  });
  mountApp(createRuntime({ ...services, clock, location, motionSensor }), deviceViews);
}
