export function RecordingBanner(): null {
  return null;
}
