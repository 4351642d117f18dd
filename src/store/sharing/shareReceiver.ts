import { createStore, type StoreApi } from 'zustand/vanilla';

import { logError } from '../../lib/async/logError';
import type { FilePath } from '../../lib/model/filePath';
import { shareCodeSchema } from '../../lib/share/shareCode';
import type { SharePreview, ShareResponses } from '../../lib/share/shareContract';
import { hasShareErrorReason, ShareError } from '../../lib/share/shareError';
import type { ImportResult } from '../packages/importArchive';
import { checkFreeSpace, createTemporaryPath } from '../packages/packageContext';
import { requireConnection } from './requireConnection';
import { runTransfer } from './runTransfer';
import type { SharingDependencies } from './sharingDependencies';

/** The package and its extracted content are on the disk together. */
const SPACE_FACTOR = 2;

interface FoundShare {
  code: string;
  preview: SharePreview;
}

export type Reception =
  | { phase: 'entering' | 'resolving' }
  | { phase: 'lookupFailed'; error: unknown }
  | ({ phase: 'previewing' } & FoundShare)
  | ({ phase: 'downloading' | 'saving'; fraction: number } & FoundShare)
  | ({ phase: 'saveFailed'; error: unknown } & FoundShare);

/** No method rejects: a failure goes into the state. Each call aborts the step that is running. */
export interface ShareReceiver {
  state: StoreApi<Reception>;
  findTrip(code: string): Promise<void>;
  /** Downloads and imports the previewed trip. Resolves to null unless it was saved. */
  saveTrip(): Promise<ImportResult | null>;
  /** Returns to the preview. */
  cancelSave(): void;
  /** Returns to code entry at once, and resolves when the aborted step has ended. */
  reset(): Promise<void>;
}

export function createShareReceiver({ services, settings, packages }: SharingDependencies): ShareReceiver {
  const { connectivity, files, packageStore, shareApi } = services;
  const state = createStore<Reception>(() => ({ phase: 'entering' }));
  let controller = new AbortController();
  let runningSave: Promise<unknown> = Promise.resolve();

  /** The returned `update` does nothing once a later step has begun. */
  function beginStep(initialState: Reception): { signal: AbortSignal; update(next: Reception): void } {
    controller.abort();
    controller = new AbortController();
    const { signal } = controller;
    state.setState(initialState, true);
    return {
      signal,
      update(next) {
        if (!signal.aborted) state.setState(next, true);
      },
    };
  }

  async function resolveCode(code: string): Promise<ShareResponses['resolveShare']> {
    // No share has such a code, so it need not count against the limit on failed lookups.
    if (!shareCodeSchema.safeParse(code).success)
      throw new ShareError('notFound', `code ${code} is malformed`);
    return shareApi.call('resolveShare', { deviceId: settings.state.getState().deviceId, code });
  }

  async function downloadAndImport(share: FoundShare): Promise<ImportResult | null> {
    const { signal, update } = beginStep({ phase: 'downloading', fraction: 0, ...share });
    const path: FilePath = `${createTemporaryPath(services)}.zip`;
    const reportProgress = (phase: 'downloading' | 'saving') => (fraction: number) =>
      update({ phase, fraction, ...share });

    try {
      checkFreeSpace(services, share.preview.sizeBytes * SPACE_FACTOR);
      await requireConnection(connectivity, async () => {
        // Resolved again, because a target is short-lived and the code can have been revoked since the preview.
        const { downloadTarget, preview } = await resolveCode(share.code);
        await runTransfer(services, { signal, onProgress: reportProgress('downloading') }, (options) =>
          packageStore.get(downloadTarget, path, options),
        );
        const sizeBytes = await files.getSizeBytes(path);
        if (sizeBytes !== preview.sizeBytes) {
          throw new ShareError('unreachable', `downloaded ${sizeBytes} bytes; expected ${preview.sizeBytes}`);
        }
      });
      reportProgress('saving')(0);
      return await packages.importPackage(path, {
        forceReceived: true,
        signal,
        onProgress: reportProgress('saving'),
      });
    } catch (error) {
      if (!signal.aborted && !(error instanceof ShareError)) logError(error);
      const isCodeGone = hasShareErrorReason(error, 'notFound');
      update(isCodeGone ? { phase: 'lookupFailed', error } : { phase: 'saveFailed', error, ...share });
      return null;
    } finally {
      await files.remove(path).catch(logError);
    }
  }

  return {
    state,
    async findTrip(code) {
      const { update } = beginStep({ phase: 'resolving' });
      try {
        const { preview } = await requireConnection(connectivity, () => resolveCode(code));
        update({ phase: 'previewing', code, preview });
      } catch (error) {
        update({ phase: 'lookupFailed', error });
      }
    },
    async saveTrip() {
      const reception = state.getState();
      if (reception.phase !== 'previewing' && reception.phase !== 'saveFailed') return null;
      const save = downloadAndImport({ code: reception.code, preview: reception.preview });
      runningSave = save;
      return save;
    },
    cancelSave() {
      const reception = state.getState();
      if ('code' in reception)
        beginStep({ phase: 'previewing', code: reception.code, preview: reception.preview });
    },
    async reset() {
      beginStep({ phase: 'entering' });
      await runningSave;
    },
  };
}
