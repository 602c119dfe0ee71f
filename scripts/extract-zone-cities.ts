// Regenerates the city names by which a time zone can be found. The app bundles this extract,
// because the package's own table is 1.9 MB.
import { writeFileSync } from "node:fs";

import { rawTimeZones } from "@vvo/tzdb";
import cityTimezones from "city-timezones";

const MIN_POPULATION = 100_000;
const OUTPUT_URL = new URL("../services/settings/zone-cities.json", import.meta.url);

const largeCities = cityTimezones.cityMapping.filter(({ pop }) => pop >= MIN_POPULATION);

const entries = rawTimeZones.flatMap(({ name, group, countryCode }) => {
  // A group lists the zone's aliases, and the zones of other countries that share its clock.
  const cityNames = largeCities
    .filter(({ timezone, iso2 }) => iso2 === countryCode && group.includes(timezone))
    .map(({ city }) => city);
  return cityNames.length > 0 ? [[name, [...new Set(cityNames)].sort().join(";")]] : [];
});

writeFileSync(OUTPUT_URL, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
