import type { ComponentType } from "react";

export interface TokenStorage {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export type NotificationPermission = "granted" | "denied" | "undetermined";

/** The tab that a tap on the notification opens. */
export type NotificationTarget = "Today" | "Alerts" | "Messages";

export interface LocalNotification {
  /** A notification replaces an earlier one with the same identifier. */
  identifier?: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface ScheduledNotification extends LocalNotification {
  identifier: string;
  date: Date;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  present(notification: LocalNotification): Promise<void>;
  schedule(notification: ScheduledNotification): Promise<void>;
  listScheduledIdentifiers(): Promise<string[]>;
  cancel(identifier: string): Promise<void>;
  /** Removes scheduled and delivered notifications. */
  clear(): Promise<void>;
  /** Reports each tap, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}

export interface PickedMedia {
  uri: string;
  mediaType: "image" | "video";
  mimeType: string;
  fileName: string;
  byteCount: number;
}

type MediaPickResult =
  { status: "picked"; media: PickedMedia } | { status: "cancelled" } | { status: "denied" };

export interface MediaPicker {
  pick(): Promise<MediaPickResult>;
}

export interface UploadOptions {
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** The signed-in user's files, in one flat private directory. */
export interface FileService {
  /** Downloads an API resource with the user's token and returns the local URI. */
  download(apiPath: string, fileName: string): Promise<string>;
  /** Posts `media` as the multipart field `file` and returns the parsed response. */
  upload<Response>(apiPath: string, media: PickedMedia, options?: UploadOptions): Promise<Response>;
  findUri(fileName: string): Promise<string | null>;
  readText(fileName: string): Promise<string | null>;
  writeText(fileName: string, text: string): Promise<void>;
  listNames(): Promise<string[]>;
  remove(fileName: string): Promise<void>;
  clear(): Promise<void>;
  share(fileName: string, options: { mimeType: string }): Promise<void>;
}

export interface DateTimePickerProps {
  visible: boolean;
  mode: "date" | "time";
  title: string;
  /** `yyyy-MM-dd` for a date, `HH:mm` for a time. */
  value: string;
  /** `yyyy-MM-dd`. */
  minimumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface CrashReporter {
  /** `operation` is a constant that names what failed. It never holds user data. */
  recordError(error: unknown, operation: string): void;
}

/** Everything that the app needs from the device. An entry point builds it for `<App>`. */
export interface Services {
  apiUrl: string;
  tokenStorage: TokenStorage;
  notifications: NotificationService;
  files: FileService;
  mediaPicker: MediaPicker;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  crashReporter: CrashReporter;
}
