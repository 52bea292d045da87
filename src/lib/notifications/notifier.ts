import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { translator } from '@/i18n/translator';

import type { Notifier, NotifierPermission } from './notifierContract';

const channelId = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android 13 reports "denied" before it has ever asked.
const permissionOf = ({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): NotifierPermission =>
  granted ? 'granted' : canAskAgain ? 'unasked' : 'denied';

// A date that passes on its way to the system is rejected or dropped.
const SCHEDULING_MS = 2000;

let channelName: string | undefined;

/** Before Android 13, and on a restored phone, alerts are allowed without the app ever having asked. */
async function ensureChannel() {
  const name = translator.t('tab.reminders');
  if (name !== channelName)
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  channelName = name;
}

export const notifier: Notifier = {
  async schedule(identifier, date, title, body, path) {
    await ensureChannel();
    const isAhead = date.getTime() > Date.now() + SCHEDULING_MS;
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, data: { path } },
      trigger: isAhead ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId } : { channelId },
    });
  },
  cancel: Notifications.cancelScheduledNotificationAsync,
  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  async askPermission() {
    await ensureChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
  onTap(listener) {
    const open = (response: Notifications.NotificationResponse | null) => {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
  openSettings: () => Linking.openSettings(),
  outlivesApp: true,
};
