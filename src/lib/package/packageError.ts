export type PackageErrorCode =
  | 'unrecognised'
  | 'tooManyPoints'
  | 'manifestTooLarge'
  | 'tooManyEntries'
  | 'insufficientSpace'
  | 'directoryUnavailable';

/** A refusal whose cause the user can be told. Any other error is an unexpected I/O failure. */
export class PackageError extends Error {
  override name = 'PackageError';
  readonly code: PackageErrorCode;
  /** The free space that the task needs, for `insufficientSpace`. */
  readonly requiredBytes: number;

  constructor(
    code: PackageErrorCode,
    message: string,
    details?: { cause?: unknown; requiredBytes?: number },
  ) {
    super(message, { cause: details?.cause });
    this.code = code;
    this.requiredBytes = details?.requiredBytes ?? 0;
  }
}
