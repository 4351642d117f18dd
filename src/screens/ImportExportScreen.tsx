export function ImportExportScreen(): null {
  return null;
}
