import { systemClock } from '@jipkkachi/core';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { Platform as System } from 'react-native';
import { getVersion } from 'react-native-device-info';
import 'react-native-get-random-values';
import LinearGradient from 'react-native-linear-gradient';
import Share from 'react-native-share';
import { createHttpApi } from '../services/httpApi';
import type { Platform } from '../services/platform';
import { AndroidTimePicker } from './AndroidTimePicker';
import { IosTimePicker } from './IosTimePicker';
import { createPhoneNotifications } from './phoneNotifications';
import { requestReview } from './requestReview';

export function createPhonePlatform(apiUrl: string): Platform {
  // By default iOS polls a Google address. The app reads only `isConnected`.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityShouldRun: () => false,
  });

  const os = System.OS === 'ios' ? 'ios' : 'android';
  const { locale } = Intl.DateTimeFormat().resolvedOptions();
  const language = /^ko\b/.test(locale) ? 'ko' : 'en';

  return {
    api: deviceId => createHttpApi(apiUrl, deviceId),
    openStorage: createAsyncStorage,
    clock: systemClock,
    device: { os, language, appVersion: getVersion() },
    notifications: createPhoneNotifications(language),
    async share(message) {
      await Share.open({ message, failOnCancel: false });
    },
    requestReview,
    // Skia is linked into the app, and starts when it is first imported.
    loadSkia: () => Promise.resolve(),
    Gradient: props => <LinearGradient {...props} />,
    TimePicker: os === 'ios' ? IosTimePicker : AndroidTimePicker,
  };
}
