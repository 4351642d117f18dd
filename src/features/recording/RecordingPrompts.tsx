export function RecordingPrompts(): null {
  return null;
}
