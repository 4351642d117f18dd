/**
 * `tripOpen`: a trip is already recording, paused or interrupted. `noTrip`: none is.
 * `recorderLocked`: a holeshot run holds the recorder. `noFix`: the trip has no point to save.
 */
export type RecordingErrorCode =
  'tripOpen' | 'noTrip' | 'recorderLocked' | 'noLocationAccess' | 'taskRefused' | 'noFix';

export class RecordingError extends Error {
  constructor(
    readonly code: RecordingErrorCode,
    options?: ErrorOptions,
  ) {
    super(`recorder refused the operation with code ${code}`, options);
    this.name = 'RecordingError';
  }
}
