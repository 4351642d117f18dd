export function TripRecordingScreen(): null {
  return null;
}
