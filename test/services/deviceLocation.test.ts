import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Linking, PermissionsAndroid, Platform, type AppStateStatus } from 'react-native';

import { createDeviceLocation } from '../../src/services/device/createDeviceLocation';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual<object>('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const native = jest.mocked(Location);
const isIos = Platform.OS === 'ios';
const requestPermission = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
jest.spyOn(Platform, 'Version', 'get').mockReturnValue(isIos ? '18.0' : 33);

/** As each platform reports them. Android can ask again after a first refusal; iOS never can. */
const PERMISSIONS = {
  notAsked: { status: 'undetermined', granted: false, canAskAgain: true },
  refused: { status: 'denied', granted: false, canAskAgain: !isIos },
  blocked: { status: 'denied', granted: false, canAskAgain: false },
  approximate: {
    granted: true,
    ...(isIos ? { ios: { accuracy: 'reduced' } } : { android: { accuracy: 'coarse' } }),
  },
  precise: { granted: true, ...(isIos ? { ios: { accuracy: 'full' } } : { android: { accuracy: 'fine' } }) },
};

function setPermission(name: keyof typeof PERMISSIONS) {
  const permission = PERMISSIONS[name] as Location.LocationPermissionResponse;
  native.getForegroundPermissionsAsync.mockResolvedValue(permission);
  native.requestForegroundPermissionsAsync.mockResolvedValue(permission);
}

function buildLocation(speed: number, heading: number): Location.LocationObject {
  const coords = { latitude: -33.8, longitude: 151.28, accuracy: 4, altitude: 0, altitudeAccuracy: 3 };
  return { timestamp: 1_799_503_500_000, coords: { ...coords, speed, heading } };
}

function runTask(body: { data: unknown; error: TaskManager.TaskManagerError | null }) {
  const [taskName, executeTask] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  return executeTask({ ...body, executionInfo: { eventId: '1', taskName } });
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  native.hasServicesEnabledAsync.mockResolvedValue(true);
});

test.each([
  ['notAsked', 'undetermined'],
  ['blocked', 'denied'],
  ['approximate', 'approximate'],
  ['precise', 'granted'],
] as const)('the permission %s is the access %s', async (permissionName, expectedAccess) => {
  setPermission(permissionName);
  expect(await createDeviceLocation().getAccess()).toBe(expectedAccess);
});

test('a refused request is denied from then on', async () => {
  setPermission('refused');
  const location = createDeviceLocation();
  expect([await location.requestAccess(), await location.getAccess()]).toEqual(['denied', 'denied']);
});

test('an earlier refusal can be asked about again only on Android', async () => {
  setPermission('refused');
  expect(await createDeviceLocation().getAccess()).toBe(isIos ? 'denied' : 'undetermined');
});

test('Location switched off is reported as such, whatever the permission', async () => {
  setPermission(isIos ? 'blocked' : 'precise');
  native.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await createDeviceLocation().getAccess()).toBe('servicesOff');
});

test('switching Location on opens the system settings', async () => {
  const openPage = jest.spyOn(Linking, isIos ? 'openSettings' : 'sendIntent').mockResolvedValue();
  await createDeviceLocation().enableServices();
  expect(openPage.mock.calls).toEqual([isIos ? [] : ['android.settings.LOCATION_SOURCE_SETTINGS']]);
});

test('a watched location without speed and course keeps only the ambiguous zeros of Android', async () => {
  const listener = jest.fn();
  await createDeviceLocation().watchFixes(listener);
  native.watchPositionAsync.mock.lastCall![1](isIos ? buildLocation(-1, -1) : buildLocation(0, 0));
  const missing = isIos ? null : 0;
  expect(listener.mock.calls).toEqual([
    [
      {
        timestampMs: 1_799_503_500_000,
        lat: -33.8,
        lon: 151.28,
        speedMps: missing,
        courseDeg: missing,
        accuracyM: 4,
      },
    ],
  ]);
});

test('the task finishes only after its listener', async () => {
  const speedsMps: (number | null)[] = [];
  createDeviceLocation().setTaskListener(async (fixes) => {
    await new Promise((resolve) => setTimeout(resolve, 0));
    speedsMps.push(...fixes.map(({ speedMps }) => speedMps));
  });
  await runTask({ data: { locations: [buildLocation(9, 90), buildLocation(10, 90)] }, error: null });
  expect(speedsMps).toEqual([9, 10]);
});

test('an error from the task does not reach its listener', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const listener = jest.fn();
  createDeviceLocation().setTaskListener(listener);
  await runTask({ data: null, error: { code: 0, message: 'kCLErrorLocationUnknown' } });
  expect(listener).not.toHaveBeenCalled();
});

test('the task asks for every fix, never pauses, and runs as a foreground service', async () => {
  await createDeviceLocation().startTask();
  expect(native.startLocationUpdatesAsync).toHaveBeenCalledWith(
    jest.mocked(TaskManager.defineTask).mock.lastCall![0],
    expect.objectContaining({
      accuracy: Location.Accuracy.BestForNavigation,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ notificationTitle: 'Recording your trip' }),
    }),
  );
});

test('Android 13 is asked once for notifications, and a refusal does not stop the task', async () => {
  const location = createDeviceLocation();
  await location.startTask();
  await location.startTask();
  expect(requestPermission.mock.calls).toEqual(isIos ? [] : [['android.permission.POST_NOTIFICATIONS']]);
  expect(native.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
});

test('the task starts only once the app is back from the permission dialog', async () => {
  AppState.currentState = 'background';
  const addListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  const started = createDeviceLocation().startTask();
  await new Promise((resolve) => setTimeout(resolve, 0));
  expect(native.startLocationUpdatesAsync).not.toHaveBeenCalled();

  (addListener.mock.lastCall![1] as (status: AppStateStatus) => void)('active');
  await started;
  expect(native.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test.each([true, false])('the task is stopped only if it is registered: %s', async (isRegistered) => {
  native.hasStartedLocationUpdatesAsync.mockResolvedValue(isRegistered);
  await createDeviceLocation().stopTask();
  expect(native.stopLocationUpdatesAsync).toHaveBeenCalledTimes(isRegistered ? 1 : 0);
});
