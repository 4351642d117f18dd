export function NoteViewerScreen(): null {
  return null;
}
