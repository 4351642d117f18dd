import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';

import { translate } from '../../i18n/translate';
import { logError } from '../../lib/async/logError';
import type { RawFix } from '../../lib/model/sensorReadings';
import { PALETTES } from '../../theme/palettes';
import type { LocationAccess, LocationService } from '../location';

const TASK_NAME = 'trip-recording';
const ANDROID_13_API_LEVEL = 33;

const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
} satisfies Location.LocationOptions;

/** iOS reports a missing value as a negative number. Android reports 0, which the fix filter resolves. */
function toOptionalValue(value: number | null): number | null {
  return value === null || value < 0 ? null : value;
}

function toRawFix({ timestamp, coords }: Location.LocationObject): RawFix {
  return {
    timestampMs: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    speedMps: toOptionalValue(coords.speed),
    courseDeg: toOptionalValue(coords.heading),
    // The fix filter drops an accuracy that is not positive.
    accuracyM: coords.accuracy ?? 0,
  };
}

/** From Android 13, the recording notification is hidden without this. Recording works either way. */
async function requestNotificationPermission(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_13_API_LEVEL) return;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
}

/** Android answers a permission request before the app is active again, and until then refuses the service. */
function waitUntilForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState !== 'background') return resolve();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/** Defines the background task, so it must run at the entry module's scope. */
export function createDeviceLocation(): LocationService {
  let taskListener: ((fixes: RawFix[]) => Promise<void>) | undefined;
  let wasRequestRefused = false;
  let notificationRequest: Promise<void> | undefined;

  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
    TASK_NAME,
    async ({ data, error }) => {
      if (error) return logError(error);
      await taskListener?.((data?.locations ?? []).map(toRawFix));
    },
  );

  async function resolveAccess(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
    // Checked first, because iOS reports the permission as denied while Location is off.
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
    // Android also reports an expired "Only this time" as denied, and can ask for it again.
    if (!permission.granted) return permission.canAskAgain && !wasRequestRefused ? 'undetermined' : 'denied';
    const isApproximate = permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
    return isApproximate ? 'approximate' : 'granted';
  }

  return {
    getAccess: async () => resolveAccess(await Location.getForegroundPermissionsAsync()),
    async requestAccess() {
      const permission = await Location.requestForegroundPermissionsAsync();
      wasRequestRefused = !permission.granted;
      return resolveAccess(permission);
    },
    enableServices: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
    async watchFixes(listener) {
      const subscription = await Location.watchPositionAsync(
        // The dialog would ask for network location, which is of no use on the water.
        { ...UPDATE_OPTIONS, mayShowUserSettingsDialog: false },
        (location) => listener(toRawFix(location)),
      );
      return () => subscription.remove();
    },
    setTaskListener(listener) {
      taskListener = listener;
    },
    async startTask() {
      // Asked once per launch, so that a refusal is not asked about again at each Resume.
      await (notificationRequest ??= requestNotificationPermission().catch(logError));
      await waitUntilForeground();
      await Location.startLocationUpdatesAsync(TASK_NAME, {
        ...UPDATE_OPTIONS,
        activityType: Location.ActivityType.OtherNavigation,
        // The native default is true, although the typings say false.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: translate('recording.notification.title'),
          notificationBody: translate('recording.notification.body'),
          notificationColor: PALETTES['contrast-light'].primary,
          killServiceOnDestroy: false,
        },
      });
    },
    async stopTask() {
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))
        await Location.stopLocationUpdatesAsync(TASK_NAME);
    },
  };
}
