export const trips = {
  received: 'Received',
  dateTime: '%{date}, %{time}',
  maxSpeedUnit: '%{unit} max',
  routeFailed: {
    title: 'The route could not be loaded',
    message: 'Nothing has been deleted. Try again.',
  },
  chart: {
    title: 'Speed · %{unit}',
    hint: 'Slide to explore',
    atTime: 'at %{time}',
    summary: 'Speed over time. Average %{average}, max %{max}.',
    tooShort: 'This trip has too few positions for a speed chart.',
  },
  map: { boat: 'Your boat', scale: 'Map scale: %{distance}', meters: 'm', feet: 'ft' },
};
