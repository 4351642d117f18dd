import { useMemo } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import type { FilePath } from '../../lib/model/filePath';

/** Memoized, because resolving a path constructs a native object. */
export function useFileUri(path: FilePath | null): string | null {
  const { files } = useRuntime().services;
  return useMemo(() => (path === null ? null : files.getUri(path)), [files, path]);
}
