import {
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native/dist/types/Notification.js';
import { AndroidImportance } from '@notifee/react-native/dist/types/NotificationAndroid.js';
import { beforeEach, expect, test, vi } from 'vitest';
import { createPhoneNotifications } from '../../../app/src/phone/phoneNotifications.ts';

// These mocks follow notifee's types. They show what we ask of it, not what a
// phone then does.
const { notifee, system } = vi.hoisted(() => ({
  notifee: {
    createChannel: vi.fn(),
    displayNotification: vi.fn(),
    getInitialNotification: vi.fn(async () => null),
    getNotificationSettings: vi.fn(),
    onBackgroundEvent: vi.fn(),
    onForegroundEvent: vi.fn(),
    openNotificationSettings: vi.fn(),
  },
  system: { Platform: { OS: 'android' }, Linking: { openSettings: vi.fn() } },
}));
vi.mock('react-native', () => system);
vi.mock('@notifee/react-native', async () => ({
  ...(await import('@notifee/react-native/dist/types/Notification.js')),
  ...(await import('@notifee/react-native/dist/types/NotificationAndroid.js')),
  default: notifee,
}));
beforeEach(() => void vi.resetAllMocks());

function on(os) {
  system.Platform.OS = os;
  return createPhoneNotifications('ko');
}

const data = { kind: 'record', complexId: '11440-1', dealId: '7' };
const message = {
  id: 'one',
  title: 'A&B <1>',
  body: 'first\nsecond',
  silent: false,
  data,
};
const press = { type: EventType.PRESS, detail: { notification: { data } } };
const displayed = () => notifee.displayNotification.mock.lastCall[0];

test('on Android a push keeps its id, opens the app, and its text stays text', async () => {
  await on('android').show(message);
  expect(displayed()).toMatchObject({
    id: 'one',
    title: 'A&amp;B &lt;1>',
    body: 'first<br>second',
    data,
    android: {
      channelId: 'audible',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      onlyAlertOnce: true,
    },
  });
  expect(notifee.createChannel).toHaveBeenCalledBefore(
    notifee.displayNotification,
  );
});

test('a silent push has its own channel on Android, and no sound on iOS', async () => {
  await on('android').show({ ...message, silent: true });
  expect(notifee.createChannel).toHaveBeenCalledWith({
    id: displayed().android.channelId,
    name: '소리 없는 알림',
    importance: AndroidImportance.LOW,
    vibration: false,
  });

  await on('ios').show({ ...message, silent: true });
  expect(displayed().ios.sound).toBeUndefined();
  await on('ios').show(message);
  expect(displayed()).toMatchObject({
    title: message.title,
    ios: { sound: 'default' },
  });
});

test("Android's cold-start tap is read from the initial notification", async () => {
  notifee.getInitialNotification.mockResolvedValue(press.detail);
  const opened = vi.fn();
  on('android').onOpen(opened);
  await expect.poll(() => opened.mock.calls).toEqual([[data]]);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a press from %s waits for the app, and a dismissal is no tap',
  source => {
    const notifications = on('ios');
    const [fire] = notifee[source].mock.lastCall;
    const opened = vi.fn();
    fire(press);
    notifications.onOpen(opened);
    fire({ ...press, type: EventType.DISMISSED });
    expect(opened.mock.calls).toEqual([[data]]);
  },
);

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('%s counts as permitted: %s', async (status, isPermitted) => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });
  expect(await on('ios').isPermitted()).toBe(isPermitted);
});

test("settings open on both systems, though notifee opens only Android's", async () => {
  await on('ios').openSystemSettings();
  await on('android').openSystemSettings();
  expect(system.Linking.openSettings).toHaveBeenCalledOnce();
  expect(notifee.openNotificationSettings).toHaveBeenCalledOnce();
});
