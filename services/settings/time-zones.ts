import { rawTimeZones } from "@vvo/tzdb";

import { formatZoneCity } from "@/services/format";

/** By ISO 3166 code. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ["UAE"],
  GB: ["UK", "Great Britain", "England", "Scotland", "Wales", "Northern Ireland"],
  NZ: ["NZ"],
  US: ["US", "USA"],
};

interface TimeZoneOption {
  /** The IANA name. */
  name: string;
  description: string;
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
    ];
    return {
      name,
      description: `${countryName} · ${alternativeName}`,
      searchTerms: [...placeNames, alternativeName, abbreviation, ...zone.group].map(normalizeName),
    };
  });
  const description = "Coordinated Universal Time";
  return [
    ...zones,
    { name: "UTC", description, searchTerms: ["UTC", "GMT", description].map(normalizeName) },
  ];
}

/**
 * Keeps the zones in which each word of `query` starts a word of a city, country or zone name.
 * Those that it names exactly come first.
 */
export function filterTimeZones(zones: readonly TimeZoneOption[], query: string): TimeZoneOption[] {
  const text = normalizeName(query);
  const words = text.split(" ");

  function getRank({ searchTerms }: TimeZoneOption): number {
    if (searchTerms[0] === text) return 0;
    return searchTerms.includes(text) ? 1 : 2;
  }

  return zones
    .filter(({ searchTerms }) =>
      words.every((word) => ` ${searchTerms.join(" ")}`.includes(` ${word}`)),
    )
    .sort((a, b) => getRank(a) - getRank(b));
}

/** Ignores case, accents, full stops, apostrophes and the separators of IANA names. */
function normalizeName(text: string): string {
  const letters = text.normalize("NFKD").replace(/[\u0300-\u036f.'’]/g, "");
  return letters
    .toLowerCase()
    .replace(/[\s/_,-]+/g, " ")
    .trim();
}
