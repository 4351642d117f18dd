import { createDeviceServices } from './src/services/device/createDeviceServices';
import { deviceViews } from './src/services/device/deviceViews';
import { mountApp } from './src/shell/mountApp';
import { createRuntime } from './src/store/createRuntime';

// A background launch runs this module without mounting React, so the runtime is created at module scope.
mountApp(createRuntime(createDeviceServices()), deviceViews);
