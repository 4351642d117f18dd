import type { InitialState } from '@react-navigation/native';

import { settingsSchema } from '../../src/lib/model/settings';
import { createRuntime } from '../../src/store/createRuntime';
import type { Runtime } from '../../src/store/runtime';
import { installSamples } from '../samples/installSamples';
import { parseTrackLog } from '../simulator/trackLog';
import { createPreviewServices } from './createPreviewServices';
import { createScenarioStore, isFirstVisit, resetInstallation } from './previewStorage';
import { simulateFontScale } from './simulateFontScale';

export interface PreviewLaunch {
  runtime: Runtime;
  initialNavigationState?: InitialState;
}

const launchSettingsSchema = settingsSchema.pick({ theme: true, units: true }).partial();

/** `screen` names a route; the JSON in `params` is passed to it. */
function parseNavigationState(parameters: URLSearchParams): InitialState | undefined {
  const name = parameters.get('screen');
  if (name === null) return undefined;
  return {
    routes: [{ name: 'Tabs' }, { name, params: JSON.parse(parameters.get('params') ?? '{}') as object }],
  };
}

/** Applies the URL's parameters once and removes them, so that a reload is a kill and relaunch. */
export async function launchPreview(): Promise<PreviewLaunch> {
  const parameters = new URLSearchParams(window.location.search);
  window.history.replaceState(null, '', '?app');

  const install = parameters.get('install') ?? (isFirstVisit() ? 'samples' : null);
  if (install !== null) await resetInstallation();

  const scenario = createScenarioStore(parameters);
  simulateFontScale(scenario.getState().fontScale);
  const services = await createPreviewServices(scenario);
  const runtime = createRuntime(services);
  await runtime.start();
  if (install === 'samples') await installSamples(runtime, services.files);

  const launchSettings = launchSettingsSchema.parse(Object.fromEntries(parameters));
  if (Object.keys(launchSettings).length > 0) await runtime.settings.updateSettings(launchSettings);

  window.wakereel = {
    scenario,
    services,
    runtime,
    playTrackLog(csvText) {
      services.simulator.playLog(parseTrackLog(csvText));
      scenario.setState({ boat: 'log' });
    },
  };
  return { runtime, initialNavigationState: parseNavigationState(parameters) };
}
