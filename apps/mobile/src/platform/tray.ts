import * as Notifications from 'expo-notifications';
import { t } from '@/i18n';
import type { Tray } from '@/notifications/types';

const CHANNEL = 'assignments';

// Without a handler, a notification is dropped while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const tray: Tray = {
  async askPermission() {
    // Android asks only once a channel exists. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: t.notifications.channel,
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || !canAskAgain) return granted;
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  async show({ message, requestId }) {
    await Notifications.scheduleNotificationAsync({
      identifier: requestId,
      content: { body: message, data: { requestId } },
      trigger: { channelId: CHANNEL },
    });
  },
  onTap(listener) {
    function open(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      // Otherwise the next sign-in would open it again.
      Notifications.clearLastNotificationResponse();
      const requestId = response.notification.request.content.data?.requestId;
      if (typeof requestId === 'string') listener(requestId);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
  async clear() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
  },
};
