import { rawTimeZones } from "@vvo/tzdb";

export interface TimeZoneOption {
  /** The IANA name. */
  name: string;
  city: string;
  description: string;
  searchFields: string[];
}

/** "America/New_York" becomes "New York". */
export function formatZoneCity(name: string): string {
  return name.slice(name.lastIndexOf("/") + 1).replaceAll("_", " ");
}

/** Hermes has no Intl.supportedValuesOf, so the zones come from a data package. */
export function listTimeZoneOptions(): TimeZoneOption[] {
  return rawTimeZones
    .map(({ name, countryName, alternativeName, mainCities, group }) => ({
      name,
      city: formatZoneCity(name),
      description: countryName,
      searchFields: [
        countryName,
        alternativeName,
        name,
        ...mainCities,
        ...group.map(formatZoneCity),
      ],
    }))
    .sort((first, second) => (first.city < second.city ? -1 : 1));
}

/** An old phone lacks zones that were added or renamed after its last update. */
export function isTimeZoneSupported(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns `timeZone` if this phone has it. Otherwise returns a zone with the same rules, such as
 * Europe/Kiev for Europe/Kyiv, and failing that UTC: a user's zone can come from a newer phone.
 */
export function resolveSupportedZone(timeZone: string): string {
  if (isTimeZoneSupported(timeZone)) return timeZone;
  const aliases = rawTimeZones.find(({ group }) => group.includes(timeZone))?.group ?? [];
  return aliases.find(isTimeZoneSupported) ?? "UTC";
}
