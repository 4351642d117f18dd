export function FakeCastButton(): null {
  return null;
}
