/** The localStorage keys of the browser preview. End-to-end tests read and write them too. */
export const PREVIEW_STORAGE_KEYS = {
  apiUrl: "preview:apiUrl",
  token: "preview:token",
  notificationPermission: "preview:notificationPermission",
  scheduledNotifications: "preview:scheduledNotifications",
  presentedNotifications: "preview:presentedNotifications",
} as const;
