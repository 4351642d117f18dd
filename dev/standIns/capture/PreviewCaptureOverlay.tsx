export function PreviewCaptureOverlay(): null {
  return null;
}
