import { stripReadingMarks } from "../../core/src/catalogue/readings.ts";
import { compareStrings } from "../../core/src/compare-strings.ts";
import { packIntegers, packWideIntegers } from "../../core/src/search/packed-integers.ts";
import {
  CELL_SEPARATOR,
  type DictionaryData,
  ROW_SEPARATOR,
} from "../../core/src/search/words/dictionary.ts";
import { getKanaSpellingCost } from "../../core/src/search/words/lattice.ts";
import { WORD_CLASSES } from "../../core/src/search/words/types.ts";
import type { SearchTables } from "./tables.ts";
import type { SearchWord } from "./vocabulary.ts";

/** The cost of a word as it is spelled. A count costs as much as a word at 5. */
const SPELLING_COSTS = {
  preferred: 0,
  affix: 12,
  common: { base: 8, rarityRange: 22 },
  rare: 50,
  rareName: 75,
  secondary: 45,
  /** 彼の is nearly always かれの, because あの is written in kana. */
  usuallyKana: 40,
};

function isRareName({ wordClass, rarity = 1 }: SearchWord): boolean {
  return wordClass === "name" && rarity === 1;
}

function getSpellingCost(word: SearchWord): number {
  const { text, reading, wordClass, rarity, isUsuallyKana } = word;
  if (wordClass === "prefix" || wordClass === "suffix") return SPELLING_COSTS.affix;
  if (isRareName(word)) return SPELLING_COSTS.rareName;
  if (rarity === undefined) return SPELLING_COSTS.rare;
  const cost = SPELLING_COSTS.common.base + SPELLING_COSTS.common.rarityRange * rarity;
  const isUnusualSpelling = isUsuallyKana && wordClass === "adverbial" && text !== reading;
  return isUnusualSpelling ? cost + SPELLING_COSTS.usuallyKana : cost;
}

function formatRow(cells: readonly (string | number)[]): string {
  return cells.map((cell) => String(cell).replace(/[|^]/g, " ")).join(CELL_SEPARATOR);
}

/** Lists the ways that `word` may appear in text. `preferredReading` is from its table, if any. */
function listPostings(word: SearchWord, preferredReading: string | undefined) {
  const { text, reading, gloss, wordClass, rarity, isUsuallyKana } = word;
  const formatEntry = (spelling: string) =>
    formatRow([WORD_CLASSES.indexOf(wordClass), spelling, reading, gloss]);
  const postings = [];

  if (preferredReading !== "") {
    const isSecondary = preferredReading !== undefined || word.isSecondary;
    const cost =
      reading === preferredReading
        ? SPELLING_COSTS.preferred
        : getSpellingCost(word) + (isSecondary ? SPELLING_COSTS.secondary : 0);
    postings.push({ key: text, entry: formatEntry(text), cost });
  }
  if (rarity !== undefined && text !== reading && !isRareName(word)) {
    const cost = getKanaSpellingCost(reading, rarity, isUsuallyKana);
    postings.push({ key: reading, entry: formatEntry(isUsuallyKana ? reading : text), cost });
  }
  return postings;
}

export function buildDictionary(
  words: readonly SearchWord[],
  tables: SearchTables,
): DictionaryData {
  const preferredReadings = new Map(tables.preferredReadings.map((row) => [row.word, row.reading]));
  const postings = words
    .filter((word) => word.isLexeme)
    .flatMap((word) => listPostings(word, preferredReadings.get(formatAffix(word))))
    .sort((a, b) => compareStrings(a.key, b.key));
  const entryIndexes = new Map(
    Array.from(new Set(postings.map(({ entry }) => entry)), (entry, index) => [entry, index]),
  );
  return {
    keys: postings.map(({ key }) => key).join(ROW_SEPARATOR),
    postings: postings
      .map(
        ({ entry, cost }) =>
          packWideIntegers([entryIndexes.get(entry)!]) + packIntegers([Math.round(cost)]),
      )
      .join(""),
    entries: [...entryIndexes.keys()].join(ROW_SEPARATOR),
    otherKanji: tables.kanji
      .filter((row) => row.grade === "")
      .map(({ kanji, on, kun, meanings }) => {
        const readings = [on, kun].filter(Boolean).map(stripReadingMarks).join("、");
        return formatRow([kanji, readings, meanings.replaceAll(";", ",")]);
      })
      .sort()
      .join(ROW_SEPARATOR),
  };
}

/** Marks where an affix attaches, as the table of preferred readings does: 〜人. */
function formatAffix({ text, wordClass }: SearchWord): string {
  if (wordClass === "suffix") return `〜${text}`;
  return wordClass === "prefix" ? `${text}〜` : text;
}
