export function PreviewMapSurface(): null {
  return null;
}
