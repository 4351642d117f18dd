export function MoviePlayerScreen(): null {
  return null;
}
