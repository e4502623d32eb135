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

function isZoneNameKnown(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

/**
 * Finds a name under which this phone has the rules of `timeZone`. An old phone lacks recent
 * names, and Hermes on iOS accepts only those that Apple lists, such as Asia/Calcutta for
 * Asia/Kolkata.
 */
export function findSupportedZoneName(timeZone: string): string | undefined {
  if (isZoneNameKnown(timeZone)) return timeZone;
  return rawTimeZones.find(({ group }) => group.includes(timeZone))?.group.find(isZoneNameKnown);
}

export function isTimeZoneSupported(timeZone: string): boolean {
  return findSupportedZoneName(timeZone) !== undefined;
}
