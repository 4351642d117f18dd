import { useEffect, useState, type RefObject } from 'react';

import type { PreviewHandle } from '../preview/previewHandle';

const POLL_INTERVAL_MS = 200;

/** Returns the handle of the app in the frame, which is replaced at each relaunch. */
export function usePreviewHandle(frameRef: RefObject<HTMLIFrameElement | null>): PreviewHandle | undefined {
  const [handle, setHandle] = useState<PreviewHandle>();
  useEffect(() => {
    const timerId = setInterval(() => setHandle(frameRef.current?.contentWindow?.wakereel), POLL_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [frameRef]);
  return handle;
}
