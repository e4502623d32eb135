import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
} from "../../client/services/types";
import { PREVIEW_STORAGE_KEYS } from "../previewStorage";

const { notificationPermission, presentedNotifications, scheduledNotifications } =
  PREVIEW_STORAGE_KEYS;

function readList(key: string): LocalNotification[] {
  return JSON.parse(localStorage.getItem(key) ?? "[]") as LocalNotification[];
}

function writeList(key: string, notifications: LocalNotification[]): void {
  localStorage.setItem(key, JSON.stringify(notifications));
}

function listScheduledExcept(identifier: string): LocalNotification[] {
  return readList(scheduledNotifications).filter((entry) => entry.identifier !== identifier);
}

async function getPermission(): Promise<NotificationPermission> {
  return (localStorage.getItem(notificationPermission) ?? "undetermined") as NotificationPermission;
}

/** Records notifications in localStorage and shows none. */
export const browserNotifications: NotificationService = {
  getPermission,
  async requestPermission() {
    if ((await getPermission()) === "undetermined") {
      localStorage.setItem(notificationPermission, "granted");
    }
    return getPermission();
  },
  present: async (notification) =>
    writeList(presentedNotifications, [...readList(presentedNotifications), notification]),
  schedule: async (notification) =>
    writeList(scheduledNotifications, [
      ...listScheduledExcept(notification.identifier),
      notification,
    ]),
  listScheduledIdentifiers: async () =>
    readList(scheduledNotifications).flatMap((entry) => entry.identifier ?? []),
  cancel: async (identifier) => writeList(scheduledNotifications, listScheduledExcept(identifier)),
  async clear() {
    localStorage.removeItem(scheduledNotifications);
    localStorage.removeItem(presentedNotifications);
  },
  subscribeToTaps: () => () => undefined,
};
