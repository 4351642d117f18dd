import { useState } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import type { DirectoryFile } from '../../services/exportDirectory';
import { useFailureToast } from '../../ui/useFailureToast';

/** `isSharing` holds while the file is copied and the share sheet is open. */
export function useShareFile(file: DirectoryFile): { isSharing: boolean; shareFile: () => void } {
  const { packages } = useRuntime();
  const showFailure = useFailureToast('packages.share.failed');
  const [isSharing, setIsSharing] = useState(false);
  return {
    isSharing,
    shareFile() {
      setIsSharing(true);
      void packages
        .shareFile(file)
        .catch(showFailure)
        .finally(() => setIsSharing(false));
    },
  };
}
