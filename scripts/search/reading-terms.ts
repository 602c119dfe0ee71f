import type { Kanji } from "../../core/src/catalogue/types.ts";
import { PENALTIES } from "../../core/src/search/costs.ts";
import type { Entry } from "../../core/src/search/entries.ts";
import { normalizeText } from "../../core/src/search/normalize.ts";
import { toReadingKey } from "../../core/src/search/reading-key.ts";
import type { WordClass } from "../../core/src/search/words/types.ts";
import type { Term } from "./entries.ts";
import { getCost, type WithRarity } from "./rarity.ts";
import { getWordKey } from "./word-key.ts";

/** Matches a long vowel, a doubled consonant, or a ん that would read as な, に, … without its apostrophe. */
const AMBIGUOUS_SOUND = /(o[ou]|aa|ii|uu|e[ei]|_|n'(?=[aiueoy]))/;

const LOOSE_SPELLINGS = new Map([
  ["ou", ["oo", "o"]],
  ["oo", ["ou", "o"]],
  ["aa", ["a"]],
  ["ii", ["i"]],
  ["uu", ["u"]],
  ["ee", ["ei", "e"]],
  ["ei", ["ee"]],
  ["_", [""]],
  // An input method's "nn" before a vowel has the key n'n.
  ["n'", ["n", "n'n"]],
]);

/** Returns `key` with each ambiguous sound spelled in every way: toukyou, tookyo, tokyo, … */
function listSpellings(key: string): string[] {
  return key.split(AMBIGUOUS_SOUND).reduce(
    (prefixes, segment, index) => {
      // `split` puts the captured sounds at the odd indexes.
      const spellings = index % 2 === 1 ? [segment, ...LOOSE_SPELLINGS.get(segment)!] : [segment];
      return prefixes.flatMap((prefix) => spellings.map((spelling) => prefix + spelling));
    },
    [""],
  );
}

export function createReadingKey(reading: string): string {
  return toReadingKey(normalizeText(reading));
}

export function createReadingTerms(reading: string, cost: number, entry: Entry): Term[] {
  const strictKey = createReadingKey(reading);
  return listSpellings(strictKey).flatMap((key) => {
    const term = { key, cost: key === strictKey ? cost : cost + PENALTIES.looseReading, entry };
    // In romaji a final ん is a bare n.
    return key.endsWith("n'") ? [term, { ...term, key: key.slice(0, -1) }] : [term];
  });
}

/** `wordClasses` says, by word key, how a reading with okurigana conjugates. */
export function listItemReadingTerms(
  item: WithRarity<Kanji>,
  itemIndex: number,
  wordClasses: ReadonlyMap<string, WordClass>,
): Term[] {
  function listTerms(reading: string, isMain: boolean): Term[] {
    const [stem = "", okurigana] = reading.split(".");
    const word = { text: item.id + okurigana, reading: stem + okurigana };
    const wordClass = okurigana ? wordClasses.get(getWordKey(word)) : undefined;
    const entry: Entry = { kind: "reading", text: reading, itemIndexes: [itemIndex], wordClass };
    return [
      ...createReadingTerms(
        reading,
        getCost(isMain ? "mainReading" : "rareReading", item.rarity),
        entry,
      ),
      ...createReadingTerms(
        stem,
        getCost(isMain ? "readingStem" : "rareReading", item.rarity),
        entry,
      ),
    ];
  }

  return [
    ...item.onReadings.flatMap((reading, index) =>
      listTerms(reading, index < item.mainOnReadingCount),
    ),
    ...item.kunReadings.flatMap((reading, index) =>
      listTerms(reading, index < item.mainKunReadingCount),
    ),
  ];
}
