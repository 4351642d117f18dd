export const recording = {
  notification: { title: 'Recording your trip', body: 'Open Wakereel to pause or stop.' },
  failure: {
    tripOpen: 'A trip is already under way. Stop it before you start another.',
    noTrip: 'This trip has already ended.',
    recorderLocked: 'Finish the holeshot first. Only one recording can run at a time.',
    noLocationAccess: 'Wakereel needs your precise location to record a trip. Allow it in Settings.',
    taskRefused: 'The phone would not start its GPS. Check that Location is switched on, then try again.',
    noFix: 'No GPS position was recorded, so there is no trip to save.',
  },
};
