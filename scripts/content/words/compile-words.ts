import type { Word } from "../../../core/src/catalogue/types.ts";
import { getWordId } from "../../../core/src/catalogue/words.ts";
import { compareStrings } from "../../../core/src/compare-strings.ts";
import { groupByKeys } from "../group-by.ts";
import type { Content } from "../read-content.ts";
import { COMMON_FORMS, JOYO_IDS, toOfficialForms } from "../sources/kanjidic.ts";
import { createReadingAligner } from "./align-reading.ts";
import { listReadings } from "./main-readings.ts";
import { listGlossedEntries, type WordEntry } from "./vocabulary-rows.ts";

type WordSources = Pick<Content, "vocabulary" | "irregularReadings" | "homographs" | "commonWords">;

/** Returns every glossed word by id. A word whose reading cannot be aligned is one segment. */
export function compileWords({
  vocabulary,
  irregularReadings,
  homographs,
  commonWords,
}: WordSources): Map<string, Word> {
  const entriesById = new Map(
    [...vocabulary.values()].flatMap(listGlossedEntries).map((entry) => [entry.id, entry]),
  );
  const entries = [...entriesById.values()];
  const commonWordsById = new Map(
    commonWords.map((word) => [getWordId(toOfficialForms(word.text), word.reading), word]),
  );
  const homographsByText = groupByKeys([...entries, ...homographs, ...commonWords], (word) => [
    toOfficialForms(word.text),
  ]);
  const alignReading = createReadingAligner(
    new Map(Array.from(vocabulary, ([id, row]) => [id, listReadings(row)])),
    irregularReadings,
  );

  function getFrequencyRank(entry: WordEntry): number {
    return commonWordsById.get(entry.id)?.rank ?? commonWords.length + 1;
  }

  /** The written form gives a voice the pitch accent, but is safe only if it cannot be misread. */
  function getSpeechText({ text, reading }: WordEntry): string {
    if (homographsByText.get(text)?.some((word) => word.reading !== reading)) return reading;
    return Array.from(text, (character) => COMMON_FORMS.get(character) ?? character).join("");
  }

  function compileWord(entry: WordEntry, index: number): Word {
    const { id, text, reading, gloss } = entry;
    return {
      id,
      text,
      reading,
      gloss,
      segments: alignReading(text, reading) ?? [{ text, reading }],
      kanjiIds: [...new Set(text)].filter((character) => JOYO_IDS.has(character)),
      rank: index + 1,
      speechText: getSpeechText(entry),
    };
  }

  // The id breaks ties, so that the order of a table's rows never changes the dataset.
  entries.sort(
    (a, b) =>
      a.tier - b.tier || getFrequencyRank(a) - getFrequencyRank(b) || compareStrings(a.id, b.id),
  );
  return new Map(entries.map((entry, index) => [entry.id, compileWord(entry, index)]));
}
