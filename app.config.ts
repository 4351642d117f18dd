import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.wakereel';

const REQUIRED_RELEASE_VARIABLES = [
  'EXPO_PUBLIC_SUPPORT_EMAIL',
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
];

const LOCATION_PURPOSE =
  'Wakereel uses your location to show your speed and heading, and to record your route during a trip, also while the screen is off.';
const MOTION_PURPOSE =
  'Wakereel uses the motion sensor to show your boat’s roll and pitch and to time holeshots.';
const MICROPHONE_PURPOSE =
  'Wakereel uses the microphone for the voice memos and videos that you add to waypoints.';

/** The Expo CLI and the native release builds set NODE_ENV to production. */
function checkReleaseVariables(): void {
  const missingNames = REQUIRED_RELEASE_VARIABLES.filter((name) => !process.env[name]);
  if (process.env.NODE_ENV === 'production' && missingNames.length > 0) {
    throw new Error(
      `A production build needs ${missingNames.join(', ')}. Copy .env.example to .env and fill it in.`,
    );
  }
}

export default function createAppConfig(): ExpoConfig {
  checkReleaseVariables();
  return {
    name: 'Wakereel',
    slug: 'wakereel',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'default',
    // Selects the splash screen. The app's own theme is a setting.
    userInterfaceStyle: 'automatic',
    icon: './assets/brand/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: '1',
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      // Media files are backed up, so the records that name them must be too.
      infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 1,
      adaptiveIcon: {
        backgroundColor: '#033662',
        foregroundImage: './assets/brand/android-foreground.png',
        monochromeImage: './assets/brand/android-monochrome.png',
      },
      permissions: [
        // The task manager delivers fixes as persisted jobs, which crash without it.
        'android.permission.RECEIVE_BOOT_COMPLETED',
        // Without it, Android 12 and later sample the motion sensor at about 5 Hz.
        'android.permission.HIGH_SAMPLING_RATE_SENSORS',
        // Without it, Android 13 and later hide the recording notification.
        'android.permission.POST_NOTIFICATIONS',
      ],
      // WRITE_EXTERNAL_STORAGE stays, because the camera needs it on Android 9 and earlier.
      blockedPermissions: [
        'android.permission.ACTIVITY_RECOGNITION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.VIBRATE',
      ],
    },
    plugins: [
      './plugins/withStorageSizeLimit',
      './plugins/withoutBackgroundFetch',
      '@maplibre/maplibre-react-native',
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PURPOSE,
          // The app never asks for Always, but App Store validation needs the text because the library links that API.
          locationAlwaysAndWhenInUsePermission: LOCATION_PURPOSE,
          locationAlwaysPermission: false,
          motionUsagePermission: MOTION_PURPOSE,
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: './assets/brand/notification.png',
        },
      ],
      ['expo-sensors', { motionPermission: MOTION_PURPOSE }],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Wakereel uses the camera for the photos and videos that you add to waypoints.',
          photosPermission: 'Wakereel adds the photos and videos that you choose to a waypoint.',
          microphonePermission: MICROPHONE_PURPOSE,
        },
      ],
      ['expo-audio', { microphonePermission: MICROPHONE_PURPOSE, enableBackgroundPlayback: false }],
      ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
      [
        'expo-splash-screen',
        {
          image: './assets/brand/splash-light.png',
          imageWidth: 240,
          backgroundColor: '#F2F6FA',
          dark: { image: './assets/brand/splash-dark.png', backgroundColor: '#06111C' },
        },
      ],
    ],
  };
}
