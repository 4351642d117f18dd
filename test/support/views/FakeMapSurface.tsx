export function FakeMapSurface(): null {
  return null;
}
