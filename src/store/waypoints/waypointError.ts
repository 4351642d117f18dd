export type WaypointErrorCode =
  | 'readOnly'
  | 'deleted'
  | 'noFix'
  | 'storageFull'
  | 'cameraDenied'
  | 'cameraFailed'
  | 'libraryFailed'
  | 'microphoneDenied'
  | 'microphoneFailed';

/** A failure with its own explanation. Any other rejection of the module is a failed read or write. */
export class WaypointError extends Error {
  constructor(
    readonly code: WaypointErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'WaypointError';
  }
}
