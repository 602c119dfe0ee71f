import { rawTimeZones } from "@vvo/tzdb";

import { formatZoneCity } from "@/services/format";

interface TimeZoneOption {
  /** The IANA name. */
  name: string;
  description: string;
  searchText: string;
}

/** Returns every zone, west to east. Hermes has no Intl.supportedValuesOf. */
export function listTimeZones(): TimeZoneOption[] {
  const zones = rawTimeZones.map((zone) => {
    const { name, countryName, alternativeName, abbreviation, mainCities, group } = zone;
    const description = `${countryName} · ${alternativeName}`;
    const terms = [formatZoneCity(name), description, abbreviation, ...mainCities, ...group];
    return { name, description, searchText: toWords(terms.join(" ")).join(" ") };
  });
  const utcDescription = "Coordinated Universal Time";
  return [...zones, { name: "UTC", description: utcDescription, searchText: "utc gmt universal" }];
}

/** Keeps the zones in which each word of `query` starts a word of a city, country or zone name. */
export function filterTimeZones(zones: readonly TimeZoneOption[], query: string): TimeZoneOption[] {
  const words = toWords(query);
  return zones.filter(({ searchText }) =>
    words.every((word) => ` ${searchText}`.includes(` ${word}`)),
  );
}

/** Ignores case, accents and the separators of IANA names. */
function toWords(text: string): string[] {
  const unaccented = text.normalize("NFKD").replace(/[\u0300-\u036f]/g, "");
  return unaccented.toLowerCase().match(/[^\s/_,-]+/g) ?? [];
}
