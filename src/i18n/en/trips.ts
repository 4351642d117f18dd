export const trips = {
  empty: 'No trips yet. Start one from the Dashboard.',
  goToDashboard: 'Go to Dashboard',
  receive: 'Receive',
  import: 'Import',
  share: 'Share',
  received: 'Received',
  dateTime: '%{date}, %{time}',
  period: '%{start} – %{end}',
  maxSpeedUnit: '%{unit} max',
  routeFailed: 'The route could not be loaded',
  loadFailedHint: 'Nothing has been deleted. Try again.',
  search: {
    label: 'Search by name',
    noMatch: 'No matching trips',
    noMatchHint: 'No trip has “%{query}” in its name.',
    clear: 'Clear Search',
  },
  unreadable: {
    trips: { one: '1 trip could not be read', other: '%{count} trips could not be read' },
    track: {
      one: 'Part of the route could not be read',
      other: '%{count} parts of the route could not be read',
    },
    waypoints: {
      one: '1 waypoint or note could not be read',
      other: '%{count} waypoints or notes could not be read',
    },
    message:
      'The data is damaged, or from a newer version of Wakereel. It has been kept, and the rest is safe.',
  },
  missing: {
    screenTitle: 'Trip',
    title: 'This trip is no longer here',
    message: 'It has been deleted from this phone.',
  },
  deletion: {
    title: 'Delete this trip?',
    message:
      '“%{name}” will be deleted from this phone with its route, waypoints and notes. This cannot be undone.',
    sharedMessage:
      '“%{name}” will be deleted from this phone with its route, waypoints and notes, and sharing will stop. This cannot be undone.',
    confirm: 'Delete Trip',
    done: 'Trip deleted.',
    liveShare: 'Trip deleted, but its share code could not be stopped. The code works until it expires.',
    failed: 'The trip could not be deleted. Check that the phone has free space, then try again.',
  },
  statistics: {
    distance: 'Distance',
    duration: 'Duration',
    maxSpeed: 'Max speed',
    avgSpeed: 'Avg speed',
    movingTime: 'Moving',
    maxAccel: 'Max accel',
  },
  chart: {
    title: 'Speed · %{unit}',
    hint: 'Slide to explore',
    atTime: 'at %{time}',
    summary: 'Speed over time. Average %{average}, max %{max}.',
    tooShort: 'This trip has too few positions for a speed chart.',
  },
  waypoints: {
    title: 'Waypoints',
    edit: 'Edit Waypoints',
    failed: 'The waypoints could not be loaded',
    empty: {
      own: 'None yet. Use Edit Waypoints to mark a moment and add photos or notes.',
      received: 'This trip has no waypoints.',
    },
  },
  map: {
    boat: 'Your boat',
    pin: 'Pin %{number}: %{title}',
    fit: 'Show whole route',
    noRoute: 'No route to show',
    legend: 'Route coloured by speed, from 0 to %{speed}',
    scale: 'Map scale: %{distance}',
    meters: 'm',
    feet: 'ft',
    credit: 'Map © OpenStreetMap contributors. Not for navigation.',
  },
};
