export function PreviewPackageOverlay(): null {
  return null;
}
