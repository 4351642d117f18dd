import { act, render, screen, userEvent } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { VoiceMemoPlayer } from '../../src/features/media/VoiceMemoPlayer';
import { RuntimeProvider } from '../../src/hooks/useRuntime';
import { buildMemoFields, storeTripWithNotes } from '../support/noteRecords';
import { launchNativeApp } from '../support/renderApp';

/** Renders memos of 18 s and 30 s. */
async function renderMemos() {
  const app = await launchNativeApp();
  const { notes } = await storeTripWithNotes(app, [{ notes: [buildMemoFields(18), buildMemoFields(30)] }]);
  render(
    <GestureHandlerRootView>
      <RuntimeProvider value={app.runtime}>
        {notes.map((note) => (
          <VoiceMemoPlayer key={note.id} note={note} />
        ))}
      </RuntimeProvider>
    </GestureHandlerRootView>,
  );
  async function playFirstPausedMemo(durationMs: number) {
    await userEvent.press(screen.getAllByRole('button', { name: 'Play voice memo' })[0]!);
    act(() => app.services.clock.advanceTime(durationMs));
  }
  return { ...app.services, notes, playFirstPausedMemo };
}

test('a memo at rest shows its length', async () => {
  await renderMemos();
  expect(screen.getByText('Voice memo · 0:18')).toBeOnTheScreen();
});

test('a playing memo shows its position', async () => {
  const { playFirstPausedMemo } = await renderMemos();
  await playFirstPausedMemo(5500);
  expect(screen.getByText('Voice memo · 0:05 / 0:18')).toBeOnTheScreen();
});

test('playing the second memo pauses the first', async () => {
  const { playFirstPausedMemo } = await renderMemos();
  await playFirstPausedMemo(1000);
  await playFirstPausedMemo(1000);
  const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['Play voice memo', 'Pause voice memo']);
});

test('a memo whose file is missing says so', async () => {
  const { files, notes, playFirstPausedMemo } = await renderMemos();
  await files.remove(notes[0]!.filePath!);
  await playFirstPausedMemo(1000);
  expect(screen.getByText('Voice memo unavailable')).toBeOnTheScreen();
});

test('a memo that leaves the screen is released', async () => {
  const { mediaPlayers, playFirstPausedMemo } = await renderMemos();
  await playFirstPausedMemo(1000);
  screen.unmount();
  expect(mediaPlayers.listPlayers()).toEqual([]);
});
