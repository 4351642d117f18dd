import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { SimulatedMedia } from '../../../dev/standIns/capture/simulatedMediaPicker';
import { pressButton } from '../../support/renderApp';
import {
  addTextNote,
  listFiles,
  listNotes,
  pickMedia,
  readContent,
  relaunch,
  silenceErrorLog,
  type WaypointApp,
} from '../../support/waypointApp';
import { enterText, renderWaypointSheet } from '../../support/waypointSheet';

silenceErrorLog();

const addPhoto = (app: WaypointApp) => pickMedia(app, 'photo', [{ kind: 'photo' }]);
const listDraftTexts = async (app: WaypointApp) => (await readContent(app)).drafts.map(({ text }) => text);
const listDisabledTiles = () =>
  ['Photo', 'Video', 'Voice Memo', 'Text', 'From Library'].filter((name) =>
    screen.queryByRole('button', { name, disabled: true }),
  );

test('the header gives the number, time, speed and distance', async () => {
  await renderWaypointSheet();
  expect(screen.getByText(/^2:41\spm · 36.0 kn · 6.48 NM into the trip$/)).toBeOnTheScreen();
});

describe('title', () => {
  test('is saved when the sheet closes', async () => {
    const app = await renderWaypointSheet();
    await enterText('Title', 'Off Middle Head ');
    await pressButton('Done');
    await screen.findByRole('button', { name: 'Edit Off Middle Head' });
    expect((await readContent(await relaunch(app))).waypoints[0]!.title).toBe('Off Middle Head');
  });

  test('stops at 60 characters', async () => {
    await renderWaypointSheet();
    await enterText('Title', '🚤'.repeat(61));
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('🚤'.repeat(60));
  });
});

describe('text', () => {
  async function writeDraft(text: string) {
    const app = await renderWaypointSheet();
    await pressButton('Text');
    await enterText('Text note', text);
    return app;
  }

  test('Save Note lists the note and leaves no draft', async () => {
    const app = await writeDraft('Glassy water');
    await pressButton('Save Note');
    await screen.findByRole('button', { name: 'Edit Text, Glassy water' });
    expect(await act(() => listDraftTexts(app))).toEqual([]);
  });

  test('the counter counts an emoji sequence as one', async () => {
    await writeDraft('👨‍👩‍👧!');
    expect(screen.getByText('2 / 2000')).toBeOnTheScreen();
  });

  test('an empty note is refused beside the field', async () => {
    await writeDraft(' ');
    await pressButton('Save Note');
    expect(screen.getByText('Write something first.')).toBeOnTheScreen();
  });

  test('a failed save keeps the text in the editor', async () => {
    const app = await writeDraft('Glassy water');
    app.services.faults.setPlan((writeIndex) => (writeIndex === 0 ? 'reject' : null));
    await pressButton('Save Note');
    await screen.findByText(/could not be saved/);
    expect(screen.getByLabelText('Text note')).toHaveDisplayValue('Glassy water');
  });

  test('a draft survives closing the sheet', async () => {
    await writeDraft('Half a thou');
    await pressButton('Close');
    await pressButton('Edit Waypoint 1');
    await pressButton('Continue draft');
    expect(screen.getByLabelText('Text note')).toHaveDisplayValue('Half a thou');
  });

  test.each<[string, (app: WaypointApp) => void]>([
    ['half a second after typing', ({ services }) => services.clock.advanceTime(500)],
    ['in the background', ({ services }) => services.lifecycle.setVisibility('background')],
  ])('a draft survives a kill %s', async (_name, triggerAutosave) => {
    const app = await writeDraft('Half a thou');
    await act(async () => {
      triggerAutosave(app);
      await readContent(app);
    });
    expect(await listDraftTexts(await relaunch(app))).toEqual(['Half a thou']);
  });

  test('a draft is discarded after a question', async () => {
    const app = await writeDraft('Half a thou');
    await pressButton('Keep Draft');
    await pressButton('Discard draft');
    await pressButton('Discard');
    await waitFor(async () => expect(await listDraftTexts(app)).toEqual([]));
  });

  test('an unsaved change to a note is discarded without the note', async () => {
    const app = await renderWaypointSheet((launchedApp) => addTextNote(launchedApp, 'Choppy'));
    await pressButton('Edit Text, Choppy');
    await enterText('Text note', 'Glassy');
    await pressButton('Keep Draft');
    await pressButton('Discard draft');
    await pressButton('Discard');
    await screen.findByText('Text · tap to edit');
    expect(await act(() => listNotes(app))).toMatchObject([{ text: 'Choppy' }]);
  });

  test('a note is edited in place', async () => {
    const app = await renderWaypointSheet((launchedApp) => addTextNote(launchedApp, 'Choppy'));
    await pressButton('Edit Text, Choppy');
    await enterText('Text note', 'Glassy');
    await pressButton('Save Note');
    await screen.findByRole('button', { name: 'Edit Text, Glassy' });
    expect(await act(() => listNotes(app))).toHaveLength(1);
  });
});

describe('photos and videos', () => {
  async function attachMedia(buttonName: string, media: SimulatedMedia[]) {
    const app = await renderWaypointSheet(({ services }) => services.mediaPicker.setNextResult(media));
    await pressButton(buttonName);
    return app;
  }

  test('a library selection is listed', async () => {
    await attachMedia('From Library', [{ kind: 'photo' }, { kind: 'video', durationS: 42 }]);
    expect(await screen.findByRole('button', { name: 'View Video, 0:42' })).toBeOnTheScreen();
    expect(screen.getByText('2 notes')).toBeOnTheScreen();
  });

  test('the sheet leaves for the viewer and returns after it', async () => {
    await renderWaypointSheet(addPhoto);
    await pressButton('View Photo');
    await waitFor(() => expect(screen.queryByTestId('waypoint.sheet')).toBeNull());
    await pressButton('Close');
    expect(await screen.findByTestId('waypoint.sheet')).toBeOnTheScreen();
  });

  test('a long library video is refused with its length', async () => {
    await attachMedia('From Library', [{ kind: 'video', durationS: 95 }]);
    expect(await screen.findByText(/It runs for 1:35, and the limit is 60 seconds/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save a Copy' })).toBeNull();
  });

  test('a long video that was just filmed goes to the share sheet', async () => {
    const app = await attachMedia('Video', [{ kind: 'video', durationS: 95 }]);
    await pressButton('Save a Copy');
    await waitFor(() => expect(app.services.systemLog.sharedFiles).toEqual(listFiles(app)));
    expect(listFiles(app)).toHaveLength(1);
  });

  test('Retry saves a photo whose write failed', async () => {
    const app = await renderWaypointSheet(({ services }) => {
      services.mediaPicker.setNextResult([{ kind: 'photo' }]);
      services.faults.setPlan((_index, key) => (key.includes('/notes/') ? 'reject' : null));
    });
    await pressButton('Photo');
    await screen.findByText('Photo not saved');
    app.services.faults.setPlan(null);
    await pressButton('Retry');
    expect(await screen.findByRole('button', { name: 'View Photo' })).toBeOnTheScreen();
  });

  test('a failure after the sheet has closed shows a toast that opens it again', async () => {
    let deliverMedia: (media: SimulatedMedia[]) => void = () => {};
    await renderWaypointSheet(({ services }) =>
      services.mediaPicker.setNextResult(new Promise((resolve) => (deliverMedia = resolve))),
    );
    await pressButton('From Library');
    await pressButton('Done');
    await act(async () => deliverMedia([{ kind: 'photo', content: '' }]));
    await pressButton('Open');
    expect(await screen.findByText('Photo not added')).toBeOnTheScreen();
  });

  test('a full phone says so', async () => {
    await renderWaypointSheet(({ services }) => services.files.setAvailableBytes(0));
    await pressButton('Photo');
    expect(await screen.findByText(/The phone is full/)).toBeOnTheScreen();
  });
});

describe('deleting a note', () => {
  test('Undo brings it back', async () => {
    await renderWaypointSheet(addPhoto);
    await pressButton('Delete Photo');
    await pressButton('Undo');
    expect(await screen.findByRole('button', { name: 'View Photo' })).toBeOnTheScreen();
  });

  test('closing the sheet removes its files', async () => {
    const app = await renderWaypointSheet(addPhoto);
    await pressButton('Delete Photo');
    await screen.findByText('Photo deleted');
    await pressButton('Done');
    await waitFor(() => expect(listFiles(app)).toEqual([]));
  });
});

describe('denied access', () => {
  test.each([
    ['camera', ['Photo', 'Video'], 'Camera access is off'],
    ['microphone', ['Voice Memo'], 'Microphone access is off'],
  ] as const)('to the %s disables %j only', async (device, expectedTiles, reason) => {
    await renderWaypointSheet(({ services }) => services.captureAccess.setAccess(device, 'denied'));
    await screen.findByText(reason);
    expect(listDisabledTiles()).toEqual(expectedTiles);
  });

  test('to the microphone mentions silent videos on iOS only', async () => {
    await renderWaypointSheet(({ services }) => services.captureAccess.setAccess('microphone', 'denied'));
    await screen.findByText('Microphone access is off');
    expect(screen.queryAllByText(/sound of your videos/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });

  test('ends on the return from Settings', async () => {
    const { services } = await renderWaypointSheet((app) =>
      app.services.captureAccess.setAccess('camera', 'denied'),
    );
    await pressButton('Open Settings');
    await act(async () => services.lifecycle.setVisibility('background'));
    services.captureAccess.setAccess('camera', 'granted');
    await act(async () => services.lifecycle.setVisibility('active'));
    expect([services.systemLog.settingsOpenCount, listDisabledTiles()]).toEqual([1, []]);
  });

  test('that Android will ask about again is explained and leaves the tiles enabled', async () => {
    await renderWaypointSheet(({ services }) => {
      services.captureAccess.setAccess('camera', 'undetermined');
      jest.spyOn(services.captureAccess, 'requestAccess').mockResolvedValue('undetermined');
    });
    await pressButton('Photo');
    await screen.findByText(/needs camera access/);
    expect(listDisabledTiles()).toEqual([]);
  });
});
