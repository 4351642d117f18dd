export function DeviceVideoSurface(): null {
  return null;
}
