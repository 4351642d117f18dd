import { createStore } from 'zustand/vanilla';

import type { CaptureDevice } from '../../../src/services/captureAccess';
import type { PickedKind } from '../../../src/services/mediaPicker';

/** The address of a sample, or a local file. */
export interface Selection {
  kind: PickedKind;
  uri: string;
  extension: string;
}

export interface PickerDialog {
  type: 'picker';
  /** Null for the library, which offers both kinds and several at once. */
  cameraKind: PickedKind | null;
  close: (selections: Selection[]) => void;
}

export interface PermissionDialog {
  type: 'permission';
  device: CaptureDevice;
  close: (isAllowed: boolean) => void;
}

/** What the operating system would be showing above the app. */
export const systemDialogState = createStore<{ dialog: PickerDialog | PermissionDialog | null }>(() => ({
  dialog: null,
}));

function showDialog<Result>(
  createDialog: (close: (result: Result) => void) => PickerDialog | PermissionDialog,
): Promise<Result> {
  return new Promise<Result>((resolve) =>
    systemDialogState.setState({ dialog: createDialog(resolve) }),
  ).finally(() => systemDialogState.setState({ dialog: null }));
}

export function showPickerDialog(cameraKind: PickedKind | null): Promise<Selection[]> {
  return showDialog((close) => ({ type: 'picker', cameraKind, close }));
}

export function showPermissionDialog(device: CaptureDevice): Promise<boolean> {
  return showDialog((close) => ({ type: 'permission', device, close }));
}
