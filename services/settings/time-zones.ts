import { rawTimeZones } from "@vvo/tzdb";

import { formatZoneCity } from "@/services/format";
import { getZoneClock, parseUtcOffset } from "@/services/settings/utc-offsets";
import zoneCities from "@/services/settings/zone-cities.json";

/** By ISO 3166 code. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ["UAE"],
  GB: ["UK", "Great Britain", "England", "Scotland", "Wales", "Northern Ireland"],
  NZ: ["NZ"],
  US: ["US", "USA"],
};

/** Separated by semicolons. scripts/extract-zone-cities.ts generates them. */
const CITY_NAMES_BY_ZONE: Record<string, string> = zoneCities;
const DAYLIGHT_SAVING_MINUTES = 60;

interface TimeZoneOption {
  /** The IANA name. */
  name: string;
  description: string;
  standardOffsetMinutes: number;
  /** Normalized names of the zone, its own city first. */
  searchTerms: string[];
}

/** Returns every zone, west to east. Hermes has no Intl.supportedValuesOf. */
export function listTimeZones(): TimeZoneOption[] {
  const zones = rawTimeZones.map((zone) => {
    const { name, countryName, countryCode, alternativeName, abbreviation, mainCities } = zone;
    const placeNames = [
      formatZoneCity(name),
      countryName,
      ...(COUNTRY_ALIASES[countryCode] ?? []),
      ...mainCities,
      ...(CITY_NAMES_BY_ZONE[name]?.split(";") ?? []),
    ];
    return {
      name,
      description: `${countryName} · ${alternativeName}`,
      standardOffsetMinutes: zone.rawOffsetInMinutes,
      searchTerms: [...placeNames, alternativeName, abbreviation, ...zone.group].map(normalizeName),
    };
  });
  const description = "Coordinated Universal Time";
  return [
    ...zones,
    {
      name: "UTC",
      description,
      standardOffsetMinutes: 0,
      searchTerms: ["UTC", "GMT", description].map(normalizeName),
    },
  ];
}

/**
 * Keeps the zones whose UTC offset at `now` is `query`, or in which each word of `query` starts a
 * word of a city, country or zone name. Exact names come first, then zones with more cities.
 */
export function filterTimeZones(
  zones: readonly TimeZoneOption[],
  query: string,
  now: number,
): TimeZoneOption[] {
  const offsetMinutes = parseUtcOffset(query);
  const text = normalizeName(query);
  const words = text.split(" ");

  function getRank({ searchTerms }: TimeZoneOption): number {
    if (searchTerms[0] === text) return 0;
    if (searchTerms.includes(text)) return 1;
    if (searchTerms[0]?.startsWith(text)) return 2;
    return searchTerms.some((term) => term.startsWith(text)) ? 3 : 4;
  }

  return zones
    .filter((zone) =>
      offsetMinutes === undefined ? hasWords(zone, words) : hasOffset(zone, offsetMinutes, now),
    )
    .sort((a, b) => getRank(a) - getRank(b) || b.searchTerms.length - a.searchTerms.length);
}

function hasWords({ searchTerms }: TimeZoneOption, words: readonly string[]): boolean {
  const text = ` ${searchTerms.join(" ")}`;
  return words.every((word) => text.includes(` ${word}`));
}

function hasOffset(zone: TimeZoneOption, offsetMinutes: number, now: number): boolean {
  // Intl is slow on Hermes, so it is asked only about zones that could match.
  if (Math.abs(zone.standardOffsetMinutes - offsetMinutes) > DAYLIGHT_SAVING_MINUTES) return false;
  const clock = getZoneClock(zone.name, now);
  return (clock ? parseUtcOffset(clock.offsetText) : zone.standardOffsetMinutes) === offsetMinutes;
}

/** Ignores case, accents, full stops, apostrophes and the separators of IANA names. */
function normalizeName(text: string): string {
  const letters = text.normalize("NFKD").replace(/[\u0300-\u036f.'’]/g, "");
  return letters
    .toLowerCase()
    .replace(/[\s/_,-]+/g, " ")
    .trim();
}
