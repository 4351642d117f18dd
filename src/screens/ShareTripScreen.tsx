export function ShareTripScreen(): null {
  return null;
}
