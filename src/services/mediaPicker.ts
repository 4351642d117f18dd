import type { FilePath } from '../lib/model/filePath';

export type PickedKind = 'photo' | 'video';

export interface PickedMedia {
  kind: PickedKind;
  /** In the cache directory, which the system may purge. A photo may be HEIC and hold its location. */
  cachePath: FilePath;
  /** From the file's metadata. Null for a photo, and for a video whose metadata is unreadable. */
  durationS: number | null;
}

/** Each method resolves to an empty list when the user cancels. */
export interface MediaPicker {
  /** Rejects without camera access. An Android camera app may ignore the duration limit. */
  openCamera(kind: PickedKind): Promise<PickedMedia[]>;
  /** Needs no permission, and applies no duration limit. */
  openLibrary(): Promise<PickedMedia[]>;
  /** Returns, once, the result of a picker that was open when Android destroyed the app's activity. */
  takePendingResult(): Promise<PickedMedia[]>;
}
