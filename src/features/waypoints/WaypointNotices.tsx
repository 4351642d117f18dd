export function WaypointNotices(): null {
  return null;
}
