import { NativeDateTimePicker } from "../components/NativeDateTimePicker";
import { fileService } from "./files";
import { mediaPicker } from "./mediaPicker";
import { createNotificationService } from "./notifications";
import { secureTokenStorage } from "./tokenStorage";
import type { Services } from "./types";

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
