import * as ExpoNotifications from 'expo-notifications';
import type { Notifications } from '../ports/notifications';

const CHANNEL_ID = 'expiry';
const CHANNEL = { name: 'Packs about to expire', importance: ExpoNotifications.AndroidImportance.DEFAULT };

export function createExpoNotifications(): Notifications {
  // Without a handler, a notification that is due while the app is in the foreground is dropped.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule({ id, title, body, triggerTimeMs }) {
      await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, CHANNEL);
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        // A trigger that is read back does not have its declared type, so the time is also kept in `data`.
        content: { title, body, data: { triggerTimeMs } },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: triggerTimeMs,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: ExpoNotifications.cancelScheduledNotificationAsync,
    async listScheduled() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        title: content.title ?? '',
        body: content.body ?? '',
        triggerTimeMs: Number(content.data?.triggerTimeMs),
      }));
    },
    subscribeToPresses(listener) {
      function reportPress(response: ExpoNotifications.NotificationResponse | null): void {
        if (!response) return;
        ExpoNotifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }

      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportPress);
      reportPress(ExpoNotifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
