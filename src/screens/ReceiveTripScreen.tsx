export function ReceiveTripScreen(): null {
  return null;
}
