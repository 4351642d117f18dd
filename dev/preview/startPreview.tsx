import { registerRootComponent } from 'expo';

import { PreviewPage } from '../panel/PreviewPage';
import { installBrowserShims } from './installBrowserShims';
import { launchPreview } from './launchPreview';
import { PreviewApp } from './PreviewApp';

/** With `?app` the page is the app alone. Otherwise it is the control panel, with the app in a frame. */
export function startPreview(): void {
  if (!new URLSearchParams(window.location.search).has('app')) {
    registerRootComponent(PreviewPage);
    return;
  }
  installBrowserShims();
  const launch = launchPreview();
  registerRootComponent(() => <PreviewApp launch={launch} />);
}
