export function EditWaypointsScreen(): null {
  return null;
}
