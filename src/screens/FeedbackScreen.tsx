export function FeedbackScreen(): null {
  return null;
}
