import { TextInput } from "react-native";

import type {
  DateTimePickerProps,
  NotificationPermission,
  ScheduledNotification,
  Services,
} from "../../services/types";

/** A text field labelled with the title. Changing its text confirms that value. */
function FakeDateTimePicker({ visible, title, value, onConfirm }: DateTimePickerProps) {
  return visible && <TextInput accessibilityLabel={title} value={value} onChangeText={onConfirm} />;
}

function createFakeFiles() {
  const textByName = new Map<string, string>();
  return {
    download: jest.fn(async (apiPath: string, fileName: string) => {
      textByName.set(fileName, apiPath);
      return `file:///${fileName}`;
    }),
    upload: jest.fn(),
    findUri: jest.fn(async (name: string) => (textByName.has(name) ? `file:///${name}` : null)),
    readText: jest.fn(async (name: string) => textByName.get(name) ?? null),
    writeText: jest.fn(async (name: string, text: string) => void textByName.set(name, text)),
    listNames: jest.fn(async () => [...textByName.keys()]),
    remove: jest.fn(async (name: string) => void textByName.delete(name)),
    clear: jest.fn(async () => textByName.clear()),
    share: jest.fn().mockResolvedValue(undefined),
  };
}

function createFakeNotifications() {
  const scheduled = new Map<string, ScheduledNotification>();
  return {
    scheduled,
    getPermission: jest.fn(async (): Promise<NotificationPermission> => "granted"),
    requestPermission: jest.fn(async (): Promise<NotificationPermission> => "granted"),
    present: jest.fn().mockResolvedValue(undefined),
    schedule: jest.fn(
      async (entry: ScheduledNotification) => void scheduled.set(entry.identifier, entry),
    ),
    listScheduledIdentifiers: jest.fn(async () => [...scheduled.keys()]),
    cancel: jest.fn(async (identifier: string) => void scheduled.delete(identifier)),
    clear: jest.fn(async () => scheduled.clear()),
    subscribeToTaps: jest.fn().mockReturnValue(() => undefined),
  };
}

/** In-memory services whose methods are Jest mocks. */
export function createFakeServices() {
  let token: string | null = null;
  return {
    apiUrl: "",
    tokenStorage: {
      read: jest.fn(async () => token),
      write: jest.fn(async (value: string) => void (token = value)),
      clear: jest.fn(async () => void (token = null)),
    },
    notifications: createFakeNotifications(),
    files: createFakeFiles(),
    mediaPicker: { pick: jest.fn().mockResolvedValue({ status: "cancelled" }) },
    DateTimePicker: FakeDateTimePicker,
    crashReporter: { recordError: jest.fn() },
  } satisfies Services;
}
