import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { AppState, Platform } from 'react-native';

import { createDeviceSystem } from '../../src/services/device/createDeviceSystem';
import { deviceLifecycle } from '../../src/services/device/deviceLifecycle';
import { deviceMailComposer } from '../../src/services/device/deviceMailComposer';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-DE' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

const DRAFT = { recipient: 'support@wakereel.example', subject: 'Subject', body: 'Body' };

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.OS === 'ios' ? '26.1' : 36);
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue({ Release: '16' });
});

test('the OS version is the release name, not Android’s API level', () => {
  expect(createDeviceSystem().osVersion).toBe(Platform.OS === 'ios' ? '26.1' : '16');
});

test('the locale carries the phone’s language and clock setting', () => {
  expect(createDeviceSystem().locale).toEqual({ languageTag: 'de-DE', uses24HourClock: true });
});

test('keepScreenAwake releases the tag that it took', () => {
  const release = createDeviceSystem().keepScreenAwake('movie');
  release();
  expect([activateKeepAwakeAsync.mock.calls, deactivateKeepAwake.mock.calls]).toEqual([
    [['movie']],
    [['movie']],
  ]);
});

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('the app state %s is reported as %s', (appState, expectedVisibility) => {
  const listener = jest.fn();
  deviceLifecycle.subscribe(listener);
  AppState.addEventListener.mock.lastCall[1](appState);
  expect(listener).toHaveBeenCalledWith(expectedVisibility);
});

test('the composer opens with the draft', async () => {
  isAvailableAsync.mockResolvedValue(true);
  await deviceMailComposer.openComposer(DRAFT);
  expect(composeAsync).toHaveBeenCalledWith({
    recipients: [DRAFT.recipient],
    subject: 'Subject',
    body: 'Body',
  });
});

test('without a mail account the composer reports false', async () => {
  isAvailableAsync.mockResolvedValue(false);
  expect(await deviceMailComposer.openComposer(DRAFT)).toBe(false);
});
