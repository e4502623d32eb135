import { getCalendars } from "expo-localization";

/** Asks the system each time: Hermes keeps the zone that it had at start-up. */
export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? "UTC";
}
