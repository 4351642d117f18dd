import { clear } from 'idb-keyval';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SimulatorSnapshot } from '../simulator/boatSimulator';
import { scenarioSchema, type Scenario } from '../simulator/scenario';

// Session storage holds the simulated world. Local storage and IndexedDB hold the app's data.
const SCENARIO_KEY = 'scenario';
const SNAPSHOT_KEY = 'simulatorSnapshot';
const INSTALLED_KEY = 'wakereelInstalled';

/** URL parameters override the saved scenario. */
export function createScenarioStore(parameters: URLSearchParams): StoreApi<Scenario> {
  const savedScenario = JSON.parse(sessionStorage.getItem(SCENARIO_KEY) ?? '{}') as Partial<Scenario>;
  const store = createStore(() =>
    scenarioSchema.parse({ ...savedScenario, ...Object.fromEntries(parameters) }),
  );
  const saveScenario = (): void => sessionStorage.setItem(SCENARIO_KEY, JSON.stringify(store.getState()));
  saveScenario();
  store.subscribe(saveScenario);
  return store;
}

export function loadSnapshot(): SimulatorSnapshot | undefined {
  const text = sessionStorage.getItem(SNAPSHOT_KEY);
  return text === null ? undefined : (JSON.parse(text) as SimulatorSnapshot);
}

export function saveSnapshot(snapshot: SimulatorSnapshot): void {
  sessionStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
}

export function isFirstVisit(): boolean {
  return !document.cookie.includes(INSTALLED_KEY);
}

export async function resetInstallation(): Promise<void> {
  localStorage.clear();
  sessionStorage.clear();
  await clear();
  // A cookie, because Delete All Data empties local storage.
  document.cookie = `${INSTALLED_KEY}=1; max-age=31536000`;
}
