import type { Kanji } from "../../core/src/catalogue/types.ts";
import type { IndexData } from "../../core/src/search/search-index.ts";
import { createVocabulary } from "../../core/src/search/typos.ts";
import type { CommonWord } from "../content/words/common-words.ts";
import { listConjugationTerms } from "./conjugation-terms.ts";
import { formatEntries, selectBestTermsPerKey } from "./entries.ts";
import { listItemMeaningTerms } from "./meaning-terms.ts";
import { buildPartIndex } from "./part-index.ts";
import { getCost, sortByRarity } from "./rarity.ts";
import { listItemReadingTerms } from "./reading-terms.ts";
import { buildTermTable } from "./term-table.ts";
import { mapCharacters, mapVariantComponents } from "./variants.ts";
import { addExampleWords, listWordTerms } from "./word-terms.ts";

/** Romaji has fewer distinct beginnings than English, so it needs longer keys for short buckets. */
const BUCKET_KEY_LENGTHS = { meanings: 3, readings: 4 };

/** A typo is corrected to a gloss only when the word is common. */
const MAX_CORRECTABLE_GLOSS_COST = getCost("compoundGloss", 0.35);

/** Does at build time whatever a query would otherwise repeat: spellings, costs and rankings. */
export function buildSearchIndex(
  catalogueItems: readonly Kanji[],
  commonWords: readonly CommonWord[],
): IndexData {
  const items = sortByRarity(catalogueItems);
  const itemIndexesByCharacter = mapCharacters(items);
  const words = addExampleWords(commonWords, items);
  const wordTerms = listWordTerms(words, (character) => itemIndexesByCharacter[character]);
  const itemMeaningTerms = items.flatMap(listItemMeaningTerms);
  const meaningTerms = selectBestTermsPerKey([...itemMeaningTerms, ...wordTerms.meaningTerms]);
  const dictionaryTerms = [...items.flatMap(listItemReadingTerms), ...wordTerms.readingTerms];
  const readingTerms = selectBestTermsPerKey([
    ...dictionaryTerms,
    ...listConjugationTerms(dictionaryTerms),
  ]);
  const correctableTerms = [
    ...itemMeaningTerms,
    ...wordTerms.meaningTerms.filter((term) => term.cost <= MAX_CORRECTABLE_GLOSS_COST),
  ];
  const { entries, entryOffsets } = formatEntries([...meaningTerms, ...readingTerms]);
  return {
    itemIds: items.map((item) => item.id),
    itemIndexesByCharacter,
    standardIndexesByComponent: mapVariantComponents(items),
    entries,
    meanings: buildTermTable(meaningTerms, entryOffsets, BUCKET_KEY_LENGTHS.meanings),
    readings: buildTermTable(readingTerms, entryOffsets, BUCKET_KEY_LENGTHS.readings),
    vocabulary: createVocabulary([...new Set(correctableTerms.map((term) => term.key))]),
    ...buildPartIndex(items, itemIndexesByCharacter),
  };
}
