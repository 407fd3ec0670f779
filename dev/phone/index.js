import { Platform } from 'react-native';
import { isEmulatorSync } from 'react-native-device-info';
import { createPhonePlatform } from '../../app/src/phone/createPhonePlatform';
import { registerApp } from '../../app/src/phone/registerApp';
import { createLocalPushGateway } from '../localPushGateway';

// A real Android phone reaches this machine's localhost through `adb reverse`.
const isAndroidEmulator = Platform.OS === 'android' && isEmulatorSync();
const host = isAndroidEmulator ? '10.0.2.2' : 'localhost';

const platform = createPhonePlatform(`http://${host}:3000`);

registerApp({
  ...platform,
  pushGateway: createLocalPushGateway(
    `http://${host}:3001/controls`,
    platform.notifications,
  ),
});
