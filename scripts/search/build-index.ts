import kanjidic from "kanji";

import type { Kanji, Word } from "../../core/src/catalogue/types.ts";
import { toReadingKey } from "../../core/src/search/reading-key.ts";
import { type IndexData, toStandardForm } from "../../core/src/search/search-index.ts";
import type { DictionaryData } from "../../core/src/search/words/dictionary.ts";
import { JOYO_IDS, toOfficialForms } from "../content/sources/kanjidic.ts";
import { splitList } from "../content/tsv.ts";
import { buildDictionary } from "./build-dictionary.ts";
import { listConjugationTerms } from "./conjugation-terms.ts";
import { parseCounter } from "./counters.ts";
import { encodeEntries, selectBestTermsPerKey } from "./entries.ts";
import { listItemMeaningTerms, listRareMeaningTerms, listTopicTerms } from "./meaning-terms.ts";
import { buildPartIndex } from "./part-index.ts";
import { sortByRarity, type WithRarity } from "./rarity.ts";
import { listItemReadingTerms } from "./reading-terms.ts";
import { indexHostsByShape } from "./shapes.ts";
import type { SearchTables } from "./tables.ts";
import { buildTermTable } from "./term-table.ts";
import { buildEnglishVocabulary, buildRomajiVocabulary } from "./typo-vocabularies.ts";
import { mapCharacters, mapVariantComponents } from "./variants.ts";
import { mergeVocabulary, type SearchWord, selectIndexedWords } from "./vocabulary.ts";
import { getWordKey } from "./word-key.ts";
import { listFallbackTerms, listWordTerms } from "./word-terms.ts";

/** Romaji has fewer distinct beginnings than English, so it needs longer keys for short buckets. */
const BUCKET_KEY_LENGTHS = { meanings: 3, readings: 4 };

interface SearchData {
  index: IndexData;
  dictionary: DictionaryData;
}

function buildTermIndex(
  items: readonly WithRarity<Kanji>[],
  itemIndexesByCharacter: Record<string, number>,
  words: readonly SearchWord[],
  tables: SearchTables,
) {
  const indexedWords = selectIndexedWords(words);
  const wordTerms = listWordTerms(indexedWords, itemIndexesByCharacter);
  const itemMeaningTerms = items.flatMap(listItemMeaningTerms);
  const dictionaryMeanings = new Map(
    tables.kanji.map((row) => [toOfficialForms(row.kanji), splitList(row.meanings, ";")]),
  );
  const mainMeaningTerms = selectBestTermsPerKey([
    ...itemMeaningTerms,
    ...wordTerms.meaningTerms,
    ...tables.topics.flatMap((row) => listTopicTerms(row, itemIndexesByCharacter)),
    ...items.flatMap((item, itemIndex) =>
      listRareMeaningTerms(item, itemIndex, dictionaryMeanings.get(item.id) ?? []),
    ),
  ]);
  const meaningTerms = [
    ...mainMeaningTerms,
    ...listFallbackTerms(words, mainMeaningTerms, itemIndexesByCharacter),
  ];

  const wordClasses = new Map(words.map((word) => [getWordKey(word), word.wordClass]));
  const dictionaryTerms = [
    ...items.flatMap((item, itemIndex) => listItemReadingTerms(item, itemIndex, wordClasses)),
    ...wordTerms.readingTerms,
  ];
  // "mite" and "kite" are English words too.
  const exactKeys = [
    ...dictionaryTerms.map((term) => term.key),
    ...meaningTerms.map((term) => toReadingKey(term.key)),
  ];
  const readingTerms = selectBestTermsPerKey([
    ...dictionaryTerms,
    ...listConjugationTerms(dictionaryTerms, exactKeys),
  ]);

  const { entries, entryOffsets } = encodeEntries([...meaningTerms, ...readingTerms]);
  return {
    entries,
    meanings: buildTermTable(meaningTerms, entryOffsets, BUCKET_KEY_LENGTHS.meanings),
    readings: buildTermTable(readingTerms, entryOffsets, BUCKET_KEY_LENGTHS.readings),
    englishVocabulary: buildEnglishVocabulary(itemMeaningTerms, wordTerms.meaningTerms),
    romajiVocabulary: buildRomajiVocabulary(indexedWords),
  };
}

/** Does at build time whatever a query would otherwise repeat: spellings, costs and rankings. */
export function buildSearchData(
  catalogueItems: readonly Kanji[],
  courseWords: readonly Word[],
  tables: SearchTables,
): SearchData {
  const items = sortByRarity(catalogueItems);
  const itemIndexesByCharacter = mapCharacters(items, tables.variants);
  const characterIndex = {
    itemIds: items.map((item) => item.id),
    itemIndexesByCharacter,
    standardIndexesByComponent: mapVariantComponents(items),
  };
  const counters = tables.counters.map(parseCounter);
  const words = mergeVocabulary(tables, courseWords, counters, (text) =>
    Array.from(text, (character) => toStandardForm(characterIndex, character)).join(""),
  );
  const grades = new Map(
    tables.kanji
      .filter((row) => row.grade !== "")
      .map((row) => [toOfficialForms(row.kanji), row.grade]),
  );
  const antonyms = Object.entries(kanjidic.related.antonyms()).filter(([id]) => JOYO_IDS.has(id));
  const index = {
    ...characterIndex,
    ...buildTermIndex(items, itemIndexesByCharacter, words, tables),
    ...buildPartIndex(items, itemIndexesByCharacter),
    hostsByShape: indexHostsByShape(items, itemIndexesByCharacter, tables.shapes),
    grades: items.map((item) => grades.get(item.id) ?? "0").join(""),
    antonyms: Object.fromEntries(antonyms.map(([id, others]) => [id, others.join("")])),
    counters,
  };
  return { index, dictionary: buildDictionary(words, tables) };
}

/** Returns text that has every character of a word or a variant, for the font to cover. */
export function listShownCharacters({ index, dictionary }: SearchData): string {
  return dictionary.words.blocks.join("") + Object.keys(index.itemIndexesByCharacter).join("");
}
