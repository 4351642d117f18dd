export function FakeVideoSurface(): null {
  return null;
}
