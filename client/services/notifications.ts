import * as Notifications from "expo-notifications";
import { z } from "zod";

import { i18n } from "../locales/i18n";
import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
  NotificationTarget,
} from "./types";

const notificationDataSchema = z.object({ target: z.enum(["Today", "Alerts", "Messages"]) });

/**
 * Each target has its own Android channel, so that muting messages leaves pain alerts on.
 * The call does nothing on iOS.
 */
async function createChannel(target: NotificationTarget): Promise<void> {
  await Notifications.setNotificationChannelAsync(target, {
    name: i18n.t(`settings:notificationChannels.${target}`),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  // Android reports the status "denied" before the first prompt, so `status` cannot decide this.
  return canAskAgain ? "undetermined" : "denied";
}

async function postNotification(
  { identifier, title, body, target }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createChannel(target);
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, sound: true, data: { target } },
    trigger,
  });
}

function subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
  const handleResponse = (response: Notifications.NotificationResponse): void => {
    // The library keeps the last response, which would otherwise replay at the next sign-in.
    Notifications.clearLastNotificationResponse();
    const { data } = notificationDataSchema.safeParse(response.notification.request.content.data);
    if (data) listener(data.target);
  };
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotificationService(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android shows no prompt until a channel exists. Both roles receive messages.
      await createChannel("Messages");
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? "granted" : "denied";
    },
    present: (notification) => postNotification(notification, { channelId: notification.target }),
    schedule: (notification) =>
      postNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: notification.date,
        channelId: notification.target,
      }),
    async listScheduledIdentifiers() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    cancel: (identifier) => Notifications.cancelScheduledNotificationAsync(identifier),
    async clear() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps,
  };
}
