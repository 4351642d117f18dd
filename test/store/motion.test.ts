import { launchHeadlessApp, relaunchHeadlessApp, type HeadlessApp } from '../../dev/standIns/headlessApp';
import { emitMotion, MOUNTS, type BoatMotion } from '../support/motionSamples';

async function launchWithSensor() {
  const app = await launchHeadlessApp();
  app.runtime.motion.acquire();
  return app;
}

const getMotionState = ({ runtime }: HeadlessApp) => runtime.motion.state.getState();

const matchAttitude = (rollDeg: number, pitchDeg: number, digitCount = 6) => ({
  rollDeg: expect.closeTo(rollDeg, digitCount),
  pitchDeg: expect.closeTo(pitchDeg, digitCount),
});

describe('sensor use', () => {
  test('samples stop when the last consumer releases the sensor', async () => {
    const app = await launchHeadlessApp();
    const listener = jest.fn();
    app.runtime.motion.subscribeToSamples(listener);
    app.runtime.motion.acquire()();
    emitMotion(app, {});
    expect(listener).not.toHaveBeenCalled();
  });

  test('a consumer that releases twice does not stop the sensor for another', async () => {
    const app = await launchWithSensor();
    const listener = jest.fn();
    app.runtime.motion.subscribeToSamples(listener);
    const release = app.runtime.motion.acquire();
    release();
    release();
    emitMotion(app, {}, 100);
    expect(listener).toHaveBeenCalledTimes(5);
  });

  test('50 samples notify the store 10 times', async () => {
    const app = await launchWithSensor();
    const listener = jest.fn();
    app.runtime.motion.state.subscribe(listener);
    emitMotion(app, {}, 1000);
    expect(listener).toHaveBeenCalledTimes(10);
  });

  test('the attitude clears when the sensor falls silent', async () => {
    const app = await launchWithSensor();
    emitMotion(app, { rollDeg: 5 });
    app.services.clock.advanceTime(2000);
    expect(getMotionState(app).attitude).toBeNull();
  });
});

describe('level', () => {
  test.each(Object.entries(MOUNTS))(
    'a calibrated %s phone reads the boat’s attitude',
    async (_name, mount) => {
      const app = await launchWithSensor();
      emitMotion(app, { mount });
      await app.runtime.motion.calibrateLevel();
      emitMotion(app, { mount, rollDeg: -12, pitchDeg: 7 });
      expect(getMotionState(app).attitude).toEqual(matchAttitude(-12, 7));
    },
  );

  test('the calibration survives a relaunch', async () => {
    const firstApp = await launchWithSensor();
    emitMotion(firstApp, { mount: MOUNTS.upright });
    await firstApp.runtime.motion.calibrateLevel();
    const app = await relaunchHeadlessApp(firstApp);
    app.runtime.motion.acquire();
    emitMotion(app, { mount: MOUNTS.upright, rollDeg: 9 });
    expect(getMotionState(app).attitude).toEqual(matchAttitude(9, 0));
  });

  test('calibration is refused while the sensor is silent', async () => {
    const app = await launchWithSensor();
    await expect(app.runtime.motion.calibrateLevel()).rejects.toThrow('no motion sample');
  });

  test('an uncalibrated flat phone holds a steady list', async () => {
    const app = await launchWithSensor();
    emitMotion(app, { rollDeg: 10 }, 60_000);
    expect(getMotionState(app)).toMatchObject({ attitude: matchAttitude(10, 0), isLevelEstimated: false });
  });

  test('an uncalibrated upright phone takes its resting position as level', async () => {
    const app = await launchWithSensor();
    emitMotion(app, { mount: MOUNTS.upright });
    expect(getMotionState(app)).toMatchObject({ attitude: matchAttitude(0, 0), isLevelEstimated: true });
  });

  test('an uncalibrated upright phone still shows the boat rocking', async () => {
    const app = await launchWithSensor();
    emitMotion(app, { mount: MOUNTS.upright });
    emitMotion(app, { mount: MOUNTS.upright, rollDeg: 10 });
    expect(getMotionState(app).attitude).toEqual(matchAttitude(10, 0, 0));
  });
});

describe('attitude at a time', () => {
  test('a late fix gets the attitude of its own time', async () => {
    const app = await launchWithSensor();
    emitMotion(app, {}, 40_000);
    emitMotion(app, { rollDeg: 8 }, 1000);
    const timestampMs = app.services.clock.getTimeMs() - 500;
    emitMotion(app, { rollDeg: -3 }, 25_000);
    expect(app.runtime.motion.getAttitude(timestampMs)).toEqual(matchAttitude(8, 0));
  });

  test('a time at which the sensor was silent has none', async () => {
    const app = await launchWithSensor();
    emitMotion(app, {});
    app.services.clock.advanceTime(4000);
    emitMotion(app, {});
    expect(app.runtime.motion.getAttitude(app.services.clock.getTimeMs() - 2300)).toBeNull();
  });

  test('readings continue after the clock is set back', async () => {
    const app = await launchWithSensor();
    emitMotion(app, {}, 5000);
    app.services.clock.advanceTime(-3_600_000);
    emitMotion(app, { pitchDeg: 4 });
    expect(app.runtime.motion.getAttitude(app.services.clock.getTimeMs())).toEqual(matchAttitude(0, 4));
  });
});

describe('acceleration check', () => {
  function checkAfterMotion(app: HeadlessApp, motion: BoatMotion, gpsAccelG: number) {
    emitMotion(app, motion, 3000);
    return app.runtime.motion.checkAcceleration(gpsAccelG, app.services.clock.getTimeMs());
  }

  test.each<[string, BoatMotion, number, number]>([
    ['an acceleration that the sensor confirms stands', { forwardG: 0.3 }, 0.3, 0.3],
    ['a deceleration that the sensor confirms stands', { forwardG: -0.2 }, -0.2, -0.2],
    ['an acceleration that the sensor underreads stands', { forwardG: 0.15 }, 0.3, 0.3],
    ['an acceleration stands when the phone points sideways', { starboardG: 0.3 }, 0.3, 0.3],
    ['a GPS spike falls to the sensor’s value', { forwardG: 0.02 }, 0.9, 0.02],
    ['heave does not confirm a GPS spike', { upG: 0.8 }, 0.9, 0],
    ['picking the phone up does not register', { forwardG: 0.7, upG: 0.6, pitchDeg: 40 }, 0, 0],
  ])('%s', async (_title, motion, gpsAccelG, expectedG) => {
    expect(checkAfterMotion(await launchWithSensor(), motion, gpsAccelG)).toBeCloseTo(expectedG, 6);
  });

  test('without samples the GPS value stands', async () => {
    const { runtime, services } = await launchWithSensor();
    expect(runtime.motion.checkAcceleration(0.4, services.clock.getTimeMs())).toBe(0.4);
  });

  test('once GPS has confirmed the forward axis, a turn does not confirm a GPS spike', async () => {
    const app = await launchWithSensor();
    const mount = MOUNTS.landscapeLeft;
    checkAfterMotion(app, { mount, forwardG: 0.3 }, 0.3);
    expect(checkAfterMotion(app, { mount, starboardG: 0.4 }, 0.5)).toBeCloseTo(0, 6);
  });

  test('a phone that was turned round costs one reading', async () => {
    const app = await launchWithSensor();
    checkAfterMotion(app, { forwardG: 0.3 }, 0.3);
    const mount = { elevationDeg: 0, screenRotationDeg: 180 };
    const readingsG = [1, 2].map(() => checkAfterMotion(app, { mount, forwardG: 0.3 }, 0.3));
    expect(readingsG).toEqual([0, 0.3]);
  });
});
