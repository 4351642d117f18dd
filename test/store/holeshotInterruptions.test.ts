import { armRun } from '../support/holeshotRun';

describe('an interruption', () => {
  test('by GPS loss abandons the run without a result', async () => {
    const run = await armRun();
    await run.playUntil(9);
    run.clock.advanceTime(3500);
    expect([run.getState(), run.getResult()]).toEqual([{ phase: 'abandoned', reason: 'gpsLost' }, undefined]);
  });

  test('by backgrounding abandons the run without a result', async () => {
    const run = await armRun();
    await run.playUntil(9);
    run.lifecycle.setVisibility('background');
    expect([run.getState(), run.getResult()]).toEqual([
      { phase: 'abandoned', reason: 'backgrounded' },
      undefined,
    ]);
  });

  test('by a system dialog does not abandon the run', async () => {
    const run = await armRun();
    await run.playUntil(9);
    run.lifecycle.setVisibility('inactive');
    expect(run.getState().phase).toBe('running');
  });

  test('of two fixes is bridged', async () => {
    const run = await armRun({}, (log) => ({
      ...log,
      fixes: log.fixes.filter((_, index) => index !== 9 && index !== 10),
    }));
    await run.playUntil();
    expect(run.getResult()?.durationS).toBeCloseTo(6, 1);
  });

  test('after the target keeps the result', async () => {
    const run = await armRun();
    await run.playUntil(12.6);
    run.lifecycle.setVisibility('background');
    expect(run.getResult()?.durationS).toBeCloseTo(6, 1);
  });

  test('before the start goes back to waiting for GPS', async () => {
    const run = await armRun();
    await run.playUntil(3);
    run.clock.advanceTime(3500);
    expect(run.getState().phase).toBe('waitingForGps');
  });
});

describe('the recorder', () => {
  test('refuses a trip while a run is armed', async () => {
    const run = await armRun();
    await expect(run.recording.startTrip()).rejects.toMatchObject({ code: 'recorderLocked' });
  });

  test('is released with the sensors when the run ends', async () => {
    const run = await armRun();
    await run.playUntil();
    expect(run.location.getWatcherCount()).toBe(0);
    await expect(run.recording.startTrip()).resolves.toEqual(expect.any(String));
  });

  test('refuses a run while a trip is recording', async () => {
    const run = await armRun();
    run.holeshots.cancelRun();
    await run.recording.startTrip();
    expect(() => run.holeshots.armRun('Run 1')).toThrow('tripOpen');
  });

  test('is offered once for resumption after a pause for a run', async () => {
    const run = await armRun();
    run.holeshots.cancelRun();
    await run.recording.startTrip();
    await run.holeshots.pauseTripForRun();
    expect([run.holeshots.takeResumeOffer(), run.holeshots.takeResumeOffer()]).toEqual([true, false]);
  });
});
