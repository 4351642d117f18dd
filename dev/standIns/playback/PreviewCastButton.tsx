export function PreviewCastButton(): null {
  return null;
}
