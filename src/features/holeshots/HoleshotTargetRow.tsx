export function HoleshotTargetRow(): null {
  return null;
}
