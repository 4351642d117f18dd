import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import type { DirectoryState } from '../../store/packages/directoryStore';

export interface ExportDirectoryView {
  directory: DirectoryState;
  /** True on Android, where the user picks the directory. */
  isChoosable: boolean;
  /** Tells the user where the files are. Null until the directory is ready. */
  locationText: string | null;
}

function describeLocation(displayPath: string | null, isChoosable: boolean): string {
  if (!isChoosable) return translate('packages.directory.location.ios');
  if (displayPath === null) return translate('packages.directory.location.unnamed');
  return translate('packages.directory.location.android', { path: displayPath.split('/').join(' › ') });
}

/** Lists the directory on mount and whenever the app returns to the front. */
export function useExportDirectory(): ExportDirectoryView {
  const { packages, services } = useRuntime();
  const directory = useStore(packages.state);
  const isAppActive = useIsAppActive();
  const isChoosable = services.exportDirectory.fixedUri === null;

  useEffect(() => {
    if (isAppActive) void packages.refreshDirectory();
  }, [packages, isAppActive]);

  const locationText =
    directory.status === 'ready' ? describeLocation(directory.displayPath, isChoosable) : null;
  return { directory, isChoosable, locationText };
}
