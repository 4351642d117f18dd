import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import type { DirectoryFile } from '../../services/exportDirectory';
import type { ImportResult } from '../../store/packages/importArchive';
import { usePackageTask, type TaskState } from './usePackageTask';

export interface PackageImport {
  state: TaskState<ImportResult>;
  /** Undefined while the document picker is open. */
  fileName: string | undefined;
  isSheetOpen: boolean;
  importPickedFile(): void;
  importDirectoryFile(file: DirectoryFile): void;
  cancelImport(): void;
  closeSheet(): void;
  /** Closes the sheet, then shows the trip or holeshot. */
  openImported(result: ImportResult): void;
  handleSheetClosed(): void;
}

export function usePackageImport(): PackageImport {
  const { packages } = useRuntime();
  const navigation = useNavigation();
  const { state, startTask, cancelTask } = usePackageTask<ImportResult>();
  const [fileName, setFileName] = useState<string>();
  const [isDismissed, setIsDismissed] = useState(false);
  const destinationRef = useRef<ImportResult | null>(null);
  const isPicking = state.status === 'running' && fileName === undefined;

  return {
    state,
    fileName,
    isSheetOpen: state.status !== 'idle' && !isPicking && !isDismissed,
    importPickedFile() {
      setFileName(undefined);
      setIsDismissed(false);
      startTask((options) => packages.importPickedFile({ ...options, onPicked: setFileName }));
    },
    importDirectoryFile(file) {
      setFileName(file.name);
      setIsDismissed(false);
      startTask((options) => packages.importDirectoryFile(file, options));
    },
    cancelImport: cancelTask,
    closeSheet: () => setIsDismissed(true),
    openImported(result) {
      destinationRef.current = result;
      setIsDismissed(true);
    },
    handleSheetClosed() {
      const destination = destinationRef.current;
      destinationRef.current = null;
      if (destination?.type === 'trip') navigation.navigate('TripDetail', { tripId: destination.id });
      if (destination?.type === 'holeshot')
        navigation.navigate('HoleshotResult', { holeshotId: destination.id });
    },
  };
}
