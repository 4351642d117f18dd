export function HoleshotResultScreen(): null {
  return null;
}
