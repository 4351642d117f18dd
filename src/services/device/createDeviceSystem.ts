import { nativeApplicationVersion } from 'expo-application';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking, Platform, Share } from 'react-native';

import { logError } from '../../lib/async/logError';
import type { SystemService } from '../system';

export function createDeviceSystem(): SystemService {
  return {
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    // On Android, Platform.Version is the API level.
    osVersion: Platform.OS === 'android' ? Platform.constants.Release : String(Platform.Version),
    appVersion: nativeApplicationVersion ?? '',
    locale: { languageTag: getLocales()[0].languageTag, uses24HourClock: getCalendars()[0].uses24hourClock },
    createId: () => randomUUID(),
    openAppSettings: () => Linking.openSettings(),
    keepScreenAwake(tag) {
      activateKeepAwakeAsync(tag).catch(logError);
      return () => void deactivateKeepAwake(tag).catch(logError);
    },
    copyText: async (text) => void (await setStringAsync(text)),
    shareText: async (message) => void (await Share.share({ message })),
  };
}
