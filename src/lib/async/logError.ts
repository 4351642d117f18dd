/** Records a failure in the device log. It shows nothing to the user and sends nothing. */
export function logError(error: unknown): void {
  console.warn(error);
}
