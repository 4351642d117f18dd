import type { Runtime } from '../store/runtime';
import { createRequiredContext } from '../ui/createRequiredContext';

export const [RuntimeProvider, useRuntime] = createRequiredContext<Runtime>('Runtime');
