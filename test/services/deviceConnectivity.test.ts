import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createDeviceConnectivity } from '../../src/services/device/sharing/createDeviceConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as online: %s', async (isConnected, expectedIsOnline) => {
  jest.mocked(NetInfo.refresh).mockResolvedValue({ isConnected, isInternetReachable: false } as NetInfoState);
  expect(await createDeviceConnectivity().isOnline()).toBe(expectedIsOnline);
});

test("the library's polling of an outside address is off", () => {
  createDeviceConnectivity();
  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
