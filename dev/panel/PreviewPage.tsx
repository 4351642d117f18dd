import { useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import './previewPage.css';
import { ScenarioControls } from './ScenarioControls';
import { usePreviewHandle } from './usePreviewHandle';

const SCREEN_SIZES = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
};

type ScreenSizeName = keyof typeof SCREEN_SIZES;

/** In a narrower window the panel collapses, and opens over the app. */
const MIN_WIDE_WINDOW_WIDTH = 820;
const PANEL_WIDTH = 340;
const STAGE_MARGIN = 48;

/** Passes the page's own URL parameters to the first launch only. */
function takeLaunchUrl(): string {
  const url = `?app&${window.location.search.slice(1)}`;
  window.history.replaceState(null, '', window.location.pathname);
  return url;
}

export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const handle = usePreviewHandle(frameRef);
  const [launchUrl] = useState(takeLaunchUrl);
  const [sizeName, setSizeName] = useState<ScreenSizeName>('phone');
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const windowSize = useWindowDimensions();
  const isWide = windowSize.width >= MIN_WIDE_WINDOW_WIDTH;
  const size = SCREEN_SIZES[sizeName];
  const scale = Math.min(
    1,
    (windowSize.height - STAGE_MARGIN) / size.height,
    (windowSize.width - PANEL_WIDTH - STAGE_MARGIN) / size.width,
  );

  const launchApp = (parameters: string): void =>
    frameRef.current?.contentWindow?.location.replace(`?app${parameters}`);

  return (
    <div className={isWide ? 'preview wide' : 'preview'}>
      <main>
        <iframe
          ref={frameRef}
          title="Wakereel"
          src={launchUrl}
          allow="microphone; autoplay"
          style={isWide ? { ...size, transform: `translate(-50%, -50%) scale(${scale})` } : undefined}
        />
      </main>
      {!isWide && (
        <button className="toggle" aria-expanded={isPanelOpen} onClick={() => setIsPanelOpen(!isPanelOpen)}>
          Simulator
        </button>
      )}
      <aside hidden={!isWide && !isPanelOpen}>
        <h1>Simulator</h1>
        <div className="actions">
          <button onClick={() => launchApp('')}>Kill and relaunch</button>
          <button onClick={() => launchApp('&install=fresh')}>Fresh install</button>
          <button onClick={() => launchApp('&install=samples')}>Reset to samples</button>
        </div>
        {isWide && (
          <label>
            Screen
            <select value={sizeName} onChange={({ target }) => setSizeName(target.value as ScreenSizeName)}>
              {Object.keys(SCREEN_SIZES).map((name) => (
                <option key={name}>{name}</option>
              ))}
            </select>
          </label>
        )}
        {handle ? <ScenarioControls handle={handle} /> : <p>Launching…</p>}
      </aside>
    </div>
  );
}
