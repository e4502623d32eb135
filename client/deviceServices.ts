import { NativeDateTimePicker } from "./components/NativeDateTimePicker";
import { fileService } from "./services/files";
import { mediaPicker } from "./services/mediaPicker";
import { createNotificationService } from "./services/notifications";
import { secureTokenStorage } from "./services/tokenStorage";
import type { Services } from "./services/types";

/** The services that need nothing but a phone. */
export function createDeviceServices(): Omit<Services, "apiUrl" | "crashReporter"> {
  return {
    tokenStorage: secureTokenStorage,
    notifications: createNotificationService(),
    files: fileService,
    mediaPicker,
    DateTimePicker: NativeDateTimePicker,
  };
}
