import { pushDataSchema, type Language } from '@jipkkachi/core';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { settings } from '../i18n/strings/settings';
import type { Notifications } from '../services/platform';
import { createTapRelay } from '../services/tapRelay';

/** A channel's sound is fixed once it is made, so silence needs its own. */
const CHANNELS = {
  audible: { importance: AndroidImportance.HIGH, sound: 'default' },
  silent: { importance: AndroidImportance.LOW, vibration: false },
};

const isGranted = ({ authorizationStatus }: NotificationSettings): boolean =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

/** notifee reads Android's texts as HTML, and a complex's name may have a "<". */
const asPlainText = (text: string): string =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;

/** Call it once, at start-up: notifee takes only one background handler. */
export function createPhoneNotifications(language: Language): Notifications {
  const taps = createTapRelay();

  function reportTap(notification: Notification | undefined): void {
    const push = pushDataSchema.partial().safeParse(notification?.data);
    if (push.success) taps.report(push.data);
  }
  async function reportIfTap({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) reportTap(detail.notification);
  }
  notifee.onBackgroundEvent(reportIfTap);
  notifee.onForegroundEvent(reportIfTap);
  // iOS reports the tap that started the app as an ordinary event.
  let isInitialTapRead = Platform.OS === 'ios';

  return {
    isPermitted: () => notifee.getNotificationSettings().then(isGranted),
    requestPermission: () => notifee.requestPermission().then(isGranted),
    openSystemSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),

    async show({ id, title, body, silent, data }) {
      const channel = silent ? 'silent' : 'audible';
      // Every time, since a headless run may be the first to need it.
      await notifee.createChannel({
        id: channel,
        name: settings[language].channels[channel],
        ...CHANNELS[channel],
      });
      await notifee.displayNotification({
        id,
        title: asPlainText(title),
        body: asPlainText(body),
        data,
        android: {
          channelId: channel,
          smallIcon: 'ic_notification',
          style: { type: AndroidStyle.BIGTEXT, text: asPlainText(body) },
          // Without it, a tap does not open the app.
          pressAction: { id: 'default' },
          onlyAlertOnce: true,
        },
        ios: silent ? { interruptionLevel: 'passive' } : { sound: 'default' },
      });
    },

    dismissAll: () => notifee.cancelDisplayedNotifications(),

    onShow: listener =>
      notifee.onForegroundEvent(({ type }) => {
        if (type === EventType.DELIVERED) listener();
      }),

    onOpen(listener) {
      // Once, since Android keeps answering with the same tap.
      if (!isInitialTapRead) {
        isInitialTapRead = true;
        void notifee
          .getInitialNotification()
          .then(initial => reportTap(initial?.notification));
      }
      return taps.listen(listener);
    },
  };
}
