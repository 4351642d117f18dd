import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'd3-array';

import {
  buildMemoFields,
  buildPhotoFields,
  buildVideoFields,
  storeTripWithNotes,
  type WaypointFields,
} from '../support/noteRecords';
import { launchNativeApp, pressButton, renderApp } from '../support/renderApp';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function openTripDetail(waypointFields: WaypointFields[]) {
  const app = await launchNativeApp();
  const { trip, notes } = await storeTripWithNotes(app, waypointFields);
  const getUri = jest.spyOn(app.services.files, 'getUri');
  await renderApp(app, 'TripDetail', { tripId: trip.id });
  await screen.findAllByTestId('timeline.item');
  return { notes, listRequestedPaths: () => getUri.mock.calls.map(([path]) => path) };
}

function failThumbnail() {
  fireEvent(screen.getByTestId('noteThumbnail.image', INCLUDE_HIDDEN), 'error', {
    nativeEvent: { error: 'no file' },
  });
}

test('a row is read with its number, title, time and speed', async () => {
  await openTripDetail([{ title: 'Swim stop', notes: [] }]);
  expect(
    screen.getByRole('button', { name: /^Waypoint 1, Swim stop, 2:41\spm · 36.0 kn$/ }),
  ).toBeOnTheScreen();
});

test('a tile opens its note in the viewer', async () => {
  await openTripDetail([{ notes: [buildPhotoFields(), buildMemoFields(18)] }]);
  await pressButton('Voice memo, 0:18');
  expect(await screen.findByText('Note 2 of 2')).toBeOnTheScreen();
});

test('the last tile of a crowded row opens the first note left out', async () => {
  await openTripDetail([{ notes: range(20).map(buildPhotoFields) }]);
  await pressButton('13 more notes');
  expect(await screen.findByText('Note 8 of 20')).toBeOnTheScreen();
});

test('a photo whose thumbnail is lost shows the photo itself', async () => {
  const { notes, listRequestedPaths } = await openTripDetail([{ notes: [buildPhotoFields()] }]);
  failThumbnail();
  expect(listRequestedPaths()).toEqual([notes[0]!.thumbnailPath, notes[0]!.filePath]);
});

test('a photo with neither file shows the placeholder', async () => {
  await openTripDetail([{ notes: [buildPhotoFields()] }]);
  failThumbnail();
  failThumbnail();
  expect(screen.getByText('Missing', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

test('a video without a poster is not called missing', async () => {
  await openTripDetail([{ notes: [{ ...buildVideoFields(), thumbnailPath: null }] }]);
  expect(screen.queryByText('Missing', INCLUDE_HIDDEN)).toBeNull();
});

test('100 waypoints with 500 notes open with the thumbnails of the first four rows', async () => {
  const { notes, listRequestedPaths } = await openTripDetail(
    range(100).map(() => ({ notes: [...range(4).map(buildPhotoFields), buildVideoFields()] })),
  );
  expect(listRequestedPaths()).toEqual(notes.slice(0, 20).map(({ thumbnailPath }) => thumbnailPath));
});

test('Play Movie shows the length of the movie', async () => {
  await openTripDetail([
    { notes: [buildPhotoFields(), buildVideoFields(42)] },
    { notes: [buildMemoFields(60)] },
  ]);
  expect(screen.getByRole('button', { name: 'Play Movie · 1:46' })).toBeEnabled();
});

test('Play Movie is disabled while no waypoint has a note', async () => {
  await openTripDetail([{ notes: [] }]);
  expect(screen.getByRole('button', { name: 'Play Movie' })).toBeDisabled();
  expect(screen.getByText('Add media notes to waypoints first.')).toBeOnTheScreen();
});
