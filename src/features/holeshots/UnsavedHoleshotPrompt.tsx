export function UnsavedHoleshotPrompt(): null {
  return null;
}
