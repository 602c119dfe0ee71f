import { stripReadingMarks } from "../../core/src/catalogue/readings.ts";
import { type DictionaryData, encodeWordRow } from "../../core/src/search/words/dictionary.ts";
import { getKanaSpellingCost } from "../../core/src/search/words/lattice.ts";
import { buildSortedTable, type Row } from "../../core/src/search/words/sorted-table.ts";
import type { SearchRow } from "./files.ts";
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
  /** はまだ is more often a particle and "still" than a surname. */
  nameInKana: 20,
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

/** Lists the ways that `word` may appear in text. `preferredReading` is from its table, if any. */
function listWordRows(word: SearchWord, preferredReading: string | undefined): Row[] {
  const { text, reading, rarity, isUsuallyKana } = word;
  const rows: Row[] = [];

  if (preferredReading !== "") {
    const isSecondary = preferredReading !== undefined || word.isSecondary;
    const cost =
      reading === preferredReading
        ? SPELLING_COSTS.preferred
        : getSpellingCost(word) + (isSecondary ? SPELLING_COSTS.secondary : 0);
    rows.push(encodeWordRow(text, { ...word, cost }));
  }
  // Among kanji, a lone て is not 手.
  const mayBeInKana = text !== reading && reading.length > 1 && !isRareName(word);
  if (rarity !== undefined && mayBeInKana) {
    const nameCost = word.wordClass === "name" ? SPELLING_COSTS.nameInKana : 0;
    const cost = getKanaSpellingCost(reading, rarity, isUsuallyKana) + nameCost;
    rows.push(encodeWordRow(reading, { ...word, text: isUsuallyKana ? reading : text, cost }));
  }
  return rows;
}

function createKanjiRow({ kanji, on, kun, meanings }: SearchRow<"kanji">): Row {
  const readings = [on, kun].filter(Boolean).map(stripReadingMarks).join("、");
  return [kanji, readings, meanings.replaceAll(";", ",")];
}

export function buildDictionary(
  words: readonly SearchWord[],
  tables: SearchTables,
): DictionaryData {
  const preferredReadings = new Map(tables.preferredReadings.map((row) => [row.word, row.reading]));
  const wordRows = words
    .filter((word) => word.isLexeme)
    .flatMap((word) => listWordRows(word, preferredReadings.get(formatAffix(word))));
  const kanjiRows = tables.kanji.filter((row) => row.grade === "").map(createKanjiRow);
  return { words: buildSortedTable(wordRows), otherKanji: buildSortedTable(kanjiRows) };
}

/** Marks where an affix attaches, as the table of preferred readings does: 〜人. */
function formatAffix({ text, wordClass }: SearchWord): string {
  if (wordClass === "suffix") return `〜${text}`;
  return wordClass === "prefix" ? `${text}〜` : text;
}
