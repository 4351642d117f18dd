export function HoleshotRunScreen(): null {
  return null;
}
