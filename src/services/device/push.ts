import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { z } from "zod";

import { t } from "@/i18n";
import type { Push, PushPermission } from "@/services/push";
import type { RoutePath } from "@/utils/navigation";
import type { NotificationContent } from "@/utils/notifications/notification-content";

const ACTIVITY_CHANNEL_ID = "activity";
const EGG_CHANNEL_ID = "eggs";

const notificationDataSchema = z.object({
  path: z.custom<RoutePath>((path) => typeof path === "string"),
  entryId: z.string().optional(),
});

/** Android shows neither a notification nor the permission prompt before a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  for (const channelId of [ACTIVITY_CHANNEL_ID, EGG_CHANNEL_ID] as const) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: t(`notifications.channels.${channelId}`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function convertPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

function convertContent(
  { title, body, path }: NotificationContent,
  entryId?: string,
): Notifications.NotificationContentInput {
  return { title, body, data: entryId ? { path, entryId } : { path }, sound: true };
}

const subscribeToNotifications: Push["onReceive"] = (listener) => {
  function reportNotification(notification: Notifications.Notification, isTapped: boolean): void {
    const { data } = notificationDataSchema.safeParse(notification.request.content.data);
    if (data) listener({ ...data, isTapped });
  }

  function reportTap({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would take this tap for the one that launched the app.
    Notifications.clearLastNotificationResponse();
    reportNotification(notification, true);
  }

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) => reportNotification(notification, false)),
    Notifications.addNotificationResponseReceivedListener(reportTap),
  ];
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscriptions.forEach((subscription) => subscription.remove());
};

export const devicePush: Push = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await createChannels();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },
  async register() {
    // Rejects in a build without push credentials, and on a device without a network.
    const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
    return typeof token?.data === "string" ? token.data : null;
  },
  onReceive: subscribeToNotifications,
  async show(content, entryId) {
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await createChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: content.path,
      content: convertContent(content, entryId),
      trigger: { channelId: ACTIVITY_CHANNEL_ID },
    });
  },
  async schedule(eggId, date, content) {
    await createChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: `${eggId}/${date.toISOString()}`,
      content: convertContent(content),
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: EGG_CHANNEL_ID },
    });
  },
  cancelScheduled: Notifications.cancelAllScheduledNotificationsAsync,
  dismissShown: Notifications.dismissAllNotificationsAsync,
};
