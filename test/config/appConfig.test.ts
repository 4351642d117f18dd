import { execSync } from 'node:child_process';

import createAppConfig from '../../app.config';
import { PALETTES } from '../../src/theme/palettes';

const introspectedConfig = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { ios, android } = introspectedConfig._internal.modResults;

function listAndroidPermissions({ isBlocked }) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('Android', () => {
  test('declares exactly the permissions that the app uses', () => {
    expect(listAndroidPermissions({ isBlocked: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('blocks the pedometer permission that expo-sensors brings', () => {
    expect(listAndroidPermissions({ isBlocked: true })).toContain('ACTIVITY_RECOGNITION');
  });

  test('leaves the camera permission of expo-image-picker unblocked', () => {
    expect(listAndroidPermissions({ isBlocked: true })).not.toContain('CAMERA');
  });

  test('raises the AsyncStorage size limit', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '2048',
    });
  });
});

describe('iOS', () => {
  test('runs in the background for location only', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test('includes AsyncStorage in backups', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('shows the documents directory in Finder and Files', () => {
    expect(ios.infoPlist).toMatchObject({
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
    });
  });

  test('keeps storage readable while the phone is locked', () => {
    expect(Object.keys(ios.entitlements)).not.toContain('com.apple.developer.default-data-protection');
  });

  test.each(['LocationWhenInUse', 'Motion', 'Camera', 'Microphone', 'PhotoLibrary'])(
    'explains the %s permission',
    (name) => {
      expect(ios.infoPlist[`NS${name}UsageDescription`]).toMatch(/^Wakereel /);
    },
  );
});

test('the splash screen has the background of each theme', () => {
  const [, splash] = createAppConfig().plugins.find(([name]) => name === 'expo-splash-screen');
  expect([splash.backgroundColor, splash.dark.backgroundColor]).toEqual([
    PALETTES['contrast-light'].background,
    PALETTES['contrast-dark'].background,
  ]);
});

describe('a production build', () => {
  const RELEASE_VARIABLES = {
    NODE_ENV: 'production',
    EXPO_PUBLIC_SUPPORT_EMAIL: 'support@wakereel.example',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-project',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  };

  afterEach(() => jest.restoreAllMocks());

  test('succeeds with every variable set', () => {
    jest.replaceProperty(process, 'env', RELEASE_VARIABLES);
    expect(createAppConfig().name).toBe('Wakereel');
  });

  test.each(Object.keys(RELEASE_VARIABLES).slice(1))('fails and names %s when it is empty', (name) => {
    jest.replaceProperty(process, 'env', { ...RELEASE_VARIABLES, [name]: '' });
    expect(createAppConfig).toThrow(`A production build needs ${name}.`);
  });
});
