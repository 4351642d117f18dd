export function DeviceMapSurface(): null {
  return null;
}
