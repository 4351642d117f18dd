import { CancellationError, createCheckpoint, createStepOptions } from '../../src/lib/async/task';

test('a step reports its progress within its part of the task', () => {
  const onProgress = jest.fn();
  createStepOptions({ onProgress }, 0.5, 1).onProgress?.(0.5);
  expect(onProgress).toHaveBeenCalledWith(0.75);
});

test('a loop of checkpoints lets a timer through that cancels it', async () => {
  const controller = new AbortController();
  const awaitCheckpoint = createCheckpoint(controller.signal);
  setTimeout(() => controller.abort(), 0);
  async function runEndlessLoop() {
    for (;;) await awaitCheckpoint();
  }
  await expect(runEndlessLoop()).rejects.toThrow(CancellationError);
});
