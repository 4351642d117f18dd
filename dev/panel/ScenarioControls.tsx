import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { PreviewHandle } from '../preview/previewHandle';
import { SCENARIO_CHOICES, SCENARIO_RANGES, type Scenario } from '../simulator/scenario';

const LABELS_BY_GROUP: Record<string, Partial<Record<keyof Scenario, string>>> = {
  Boat: {
    boat: 'Mode',
    speedKmh: 'Steady speed, km/h',
    courseDeg: 'Steady course, °',
    holeshotS: 'Holeshot 0–50, s',
    waves: 'Waves',
    timeScale: 'Time scale',
    gps: 'GPS signal',
    mount: 'Phone mount',
  },
  Permissions: { location: 'Location', camera: 'Camera', microphone: 'Microphone' },
  Phone: {
    network: 'Network',
    packageStore: 'Package store',
    storage: 'Storage',
    visibility: 'App',
  },
  'From the next launch': {
    os: 'Platform',
    mailAccount: 'Mail account',
    fontScale: 'Text size',
  },
};

const isChoice = (name: string): name is keyof typeof SCENARIO_CHOICES => name in SCENARIO_CHOICES;

function ScenarioInput({ handle, name }: { handle: PreviewHandle; name: keyof Scenario }): ReactElement {
  const value = useStore(handle.scenario, (scenario) => scenario[name]);
  if (isChoice(name)) {
    return (
      <select value={value} onChange={({ target }) => handle.scenario.setState({ [name]: target.value })}>
        {SCENARIO_CHOICES[name].map((choice) => (
          <option key={choice}>{choice}</option>
        ))}
      </select>
    );
  }
  const { min, max, step } = SCENARIO_RANGES[name];
  return (
    <span className="range">
      <input
        type="range"
        {...{ min, max, step, value }}
        onChange={({ target }) => handle.scenario.setState({ [name]: target.valueAsNumber })}
      />
      <output>{value}</output>
    </span>
  );
}

function TrackLogInput({ handle }: { handle: PreviewHandle }): ReactElement {
  const [error, setError] = useState('');

  async function playFile(file: File | undefined): Promise<void> {
    setError('');
    if (file) handle.playTrackLog(await file.text());
  }

  return (
    <fieldset>
      <legend>Replay a CSV track log</legend>
      <input
        type="file"
        accept=".csv"
        aria-label="CSV track log"
        onChange={({ target }) =>
          void playFile(target.files?.[0]).catch((reason: unknown) => setError(String(reason)))
        }
      />
      {error && <p role="alert">{error}</p>}
    </fieldset>
  );
}

export function ScenarioControls({ handle }: { handle: PreviewHandle }): ReactElement {
  return (
    <>
      {Object.entries(LABELS_BY_GROUP).map(([group, labels]) => (
        <fieldset key={group}>
          <legend>{group}</legend>
          {Object.entries(labels).map(([name, label]) => (
            <label key={name}>
              {label}
              <ScenarioInput handle={handle} name={name as keyof Scenario} />
            </label>
          ))}
          {group === 'Boat' && <p>For a holeshot, choose anchored, wait for Ready, then choose holeshot.</p>}
        </fieldset>
      ))}
      <TrackLogInput handle={handle} />
    </>
  );
}
