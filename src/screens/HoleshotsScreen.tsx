export function HoleshotsScreen(): null {
  return null;
}
