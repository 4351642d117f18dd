export function DeviceCastButton(): null {
  return null;
}
