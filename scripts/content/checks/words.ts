import type { Word } from "../../../core/src/catalogue/types.ts";
import { getWordId } from "../../../core/src/catalogue/words.ts";
import type { Definitions } from "../definitions.ts";
import type { ReportError } from "../errors.ts";
import { CONTENT_FILES, getWordFile } from "../files.ts";
import { groupByKeys } from "../group-by.ts";
import type { Content } from "../read-content.ts";
import { JOYO_IDS } from "../sources/kanjidic.ts";
import { listGlossedEntries, type WordEntry } from "../words/vocabulary-rows.ts";

const MAX_WORD_COUNT = 6;
const MAX_GLOSS_LENGTH = 32;
const WORD_NOTATION_PATTERN = /^[^|]+\| ?[ぁ-ヿ]+ ?(?:\|[^|]+\| ?[1-5])?$/;
const KANA_AND_REPETITION_MARKS = /[ぁ-ヿ々]/g;

/** Checks that each jōyō kanji, and nothing else, has a row with a few distinct words. */
export function checkWordRows(
  vocabulary: Content["vocabulary"],
  definitions: Definitions,
  reportError: ReportError,
): void {
  for (const { id, jlptLevel } of definitions.values()) {
    const row = vocabulary.get(id);
    if (jlptLevel && !row) reportError(getWordFile(jlptLevel), id, "missing row");
    if (!jlptLevel && row) reportError(row.file, id, "is not a jōyō kanji; remove this row");
  }
  for (const { file, item, words } of vocabulary.values()) {
    if (words.length === 0 || words.length > MAX_WORD_COUNT) {
      reportError(file, item, `has ${words.length} words; expected 1 to ${MAX_WORD_COUNT}`);
    }
    if (new Set(words.map((entry) => entry.id)).size < words.length) {
      reportError(file, item, "repeats a word");
    }
  }
}

/** Returns the first error of an entry in the row of `item`. `glossingItems` are the rows that gloss it. */
function findEntryError(
  entry: WordEntry,
  item: string,
  glossingItems: readonly string[],
): string | undefined {
  const { text, gloss, notation } = entry;
  const kanji = [...text.replace(KANA_AND_REPETITION_MARKS, "")];
  if (!WORD_NOTATION_PATTERN.test(notation)) {
    return `"${notation}" must be like "日本|にほん|Japan|1" or "日本|にほん"`;
  }
  if (!kanji.includes(item)) return `the word ${text} does not contain ${item}`;
  if (!kanji.every((id) => JOYO_IDS.has(id))) return `${text} must have only jōyō kanji and kana`;
  if (gloss.length > MAX_GLOSS_LENGTH) {
    return `the gloss of ${text} has ${gloss.length} characters; the maximum is ${MAX_GLOSS_LENGTH}`;
  }
  if (glossingItems.length === 0) return `no row gives ${notation} a gloss and a tier`;
  if (gloss !== "" && glossingItems[0] !== item) {
    return `${text} is already glossed in the row of ${glossingItems[0]}`;
  }
  return undefined;
}

/** Checks the notation and spelling of each word, and that exactly one row glosses it. */
export function checkWordEntries(
  vocabulary: Content["vocabulary"],
  reportError: ReportError,
): void {
  const glossingRowsByWordId = groupByKeys(vocabulary.values(), (row) =>
    listGlossedEntries(row).map((entry) => entry.id),
  );
  for (const { file, item, words } of vocabulary.values()) {
    for (const entry of words) {
      const glossingItems = glossingRowsByWordId.get(entry.id)?.map((row) => row.item) ?? [];
      const message = findEntryError(entry, item, glossingItems);
      if (message) reportError(file, item, message);
    }
  }
}

/** Checks that each word's reading is made of its kanji's readings and of listed irregular ones. */
export function checkWordReadings(
  { vocabulary, irregularReadings }: Pick<Content, "vocabulary" | "irregularReadings">,
  wordsById: ReadonlyMap<string, Word>,
  reportError: ReportError,
): void {
  const listedIds = new Set(irregularReadings.map(({ text, reading }) => getWordId(text, reading)));
  const usedIds = new Set<string>();
  for (const row of vocabulary.values()) {
    const segments = listGlossedEntries(row).flatMap(({ id }) => wordsById.get(id)?.segments ?? []);
    for (const { text, reading, dictionaryReading } of segments) {
      if (dictionaryReading || text === reading) continue;
      const id = getWordId(text, reading);
      usedIds.add(id);
      if (!listedIds.has(id)) {
        const message = `the kanji of ${text} do not give ${reading}; correct it, or list it in ${CONTENT_FILES.irregularReadings}`;
        reportError(row.file, row.item, message);
      }
    }
  }
  for (const { text, reading } of irregularReadings) {
    if (!usedIds.has(getWordId(text, reading))) {
      reportError(CONTENT_FILES.irregularReadings, text, `no word reads it as ${reading}`);
    }
  }
}
