export function HoleshotCompareScreen(): null {
  return null;
}
