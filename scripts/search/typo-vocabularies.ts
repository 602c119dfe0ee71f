import { formatRomaji } from "../../core/src/catalogue/readings.ts";
import { createVocabulary, type Vocabulary } from "../../core/src/search/typos.ts";
import type { Term } from "./entries.ts";
import { getCost, type WithRarity } from "./rarity.ts";
import type { SearchWord } from "./vocabulary.ts";
import { listPronunciations } from "./word-terms.ts";

/** A typo is corrected to a word only when the word is this common. */
const MAX_CORRECTABLE_RARITY = 0.42;

export function buildEnglishVocabulary(itemTerms: Term[], wordTerms: Term[]): Vocabulary {
  const maxCost = getCost("gloss", MAX_CORRECTABLE_RARITY);
  const terms = [...itemTerms, ...wordTerms.filter((term) => term.cost <= maxCost)];
  return createVocabulary([...new Set(terms.map((term) => term.key))]);
}

/** Has each word in Hepburn romaji, with its long vowels and without. */
export function buildRomajiVocabulary(words: readonly WithRarity<SearchWord>[]): Vocabulary {
  const spellings = words
    .filter((word) => word.rarity <= MAX_CORRECTABLE_RARITY)
    .flatMap(listPronunciations)
    .map((reading) => formatRomaji(reading).replaceAll("'", ""))
    .flatMap((romaji) => [romaji, romaji.replace(/o[ou]/g, "o").replaceAll("uu", "u")]);
  return createVocabulary([...new Set(spellings)]);
}
