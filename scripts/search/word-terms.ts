import { PENALTIES } from "../../core/src/search/costs.ts";
import { DEGREE_SUFFIX, getBaseForms, INFLECTION_SUFFIX } from "../../core/src/search/english.ts";
import { type Entry, formatWordEntry } from "../../core/src/search/entries.ts";
import { groupByKeys } from "../content/group-by.ts";
import { selectBestTermsPerKey, type Term } from "./entries.ts";
import { createMeaningKey, createMeaningTerms } from "./meaning-terms.ts";
import { getCost, type WithRarity } from "./rarity.ts";
import { createReadingTerms } from "./reading-terms.ts";
import type { SearchWord } from "./vocabulary.ts";

interface WordTerms {
  readingTerms: Term[];
  meaningTerms: Term[];
}

const SINGLE_KANJI_WORD = /^\p{Script=Han}\p{Script=Hiragana}{0,3}$/u;
const ENGLISH_WORD = /^[a-z]{3,}$/;
/** Longer glosses are definitions, which nobody types. */
const MAX_GLOSS_WORD_COUNT = 3;
/** To keep the index small, a word has one gloss for each of these rarities that it is within. */
const GLOSS_RARITY_LIMITS = [0.3, 0.3, 0.45, 0.6, 0.9];
/** Keeps the dozen words for "plan" from filling the results with their kanji. */
const MAX_WORDS_PER_GLOSS = 3;

/** Particles are typed as they sound too: konbanwa, ki o tsukete. */
export function listPronunciations({ text, reading }: SearchWord): string[] {
  if (text.endsWith("は")) return [reading, reading.replace(/は$/, "わ")];
  return text.includes("を") ? [reading, reading.replace("を", "お")] : [reading];
}

export function listIndexedGlosses(word: WithRarity<SearchWord>): string[] {
  const count = GLOSS_RARITY_LIMITS.filter((limit) => word.rarity <= limit).length;
  return word.glosses
    .slice(0, word.text === word.reading ? 0 : count)
    .filter((gloss) => createMeaningKey(gloss).split(" ").length <= MAX_GLOSS_WORD_COUNT);
}

function createWordEntry(word: SearchWord, itemIndexesByCharacter: Record<string, number>): Entry {
  const { wordClass, isUsuallyKana } = word;
  const itemIndexes = [...new Set(word.text)].flatMap(
    (character) => itemIndexesByCharacter[character] ?? [],
  );
  return { kind: "word", text: formatWordEntry(word), itemIndexes, wordClass, isUsuallyKana };
}

function createWordTerms(word: WithRarity<SearchWord>, entry: Entry): WordTerms {
  const { wordClass, rarity } = word;
  const readingType = SINGLE_KANJI_WORD.test(word.text)
    ? "singleKanjiWordReading"
    : "compoundReading";
  return {
    readingTerms: listPronunciations(word).flatMap((reading) =>
      createReadingTerms(reading, getCost(readingType, rarity), entry),
    ),
    meaningTerms: [
      ...word.listedEnglish.flatMap((english, index) => {
        const cost =
          getCost(wordClass === "name" ? "name" : "listedEnglish", rarity) +
          index * PENALTIES.laterMeaning;
        return createMeaningTerms(english, cost, entry);
      }),
      ...listIndexedGlosses(word).flatMap((gloss, index) =>
        createMeaningTerms(gloss, getCost("gloss", rarity) + index * PENALTIES.laterGloss, entry),
      ),
    ],
  };
}

/** Returns the terms that find `words` and their kanji, by a word's reading or by its English. */
export function listWordTerms(
  words: readonly WithRarity<SearchWord>[],
  itemIndexesByCharacter: Record<string, number>,
): WordTerms {
  const termsByWord = words.map((word) =>
    createWordTerms(word, createWordEntry(word, itemIndexesByCharacter)),
  );
  return {
    readingTerms: termsByWord.flatMap((terms) => terms.readingTerms),
    meaningTerms: selectBestTermsPerKey(
      termsByWord.flatMap((terms) => terms.meaningTerms),
      MAX_WORDS_PER_GLOSS,
    ),
  };
}

/**
 * Returns a term for each English word that is the first gloss of a common word, and that no form
 * of `otherTerms` has. Without one, "taxi" would be a typo of "tax", and "frog" would find nothing.
 */
export function listFallbackTerms(
  words: readonly SearchWord[],
  otherTerms: readonly Term[],
  itemIndexesByCharacter: Record<string, number>,
): Term[] {
  const otherKeys = new Set(otherTerms.map((term) => term.key));
  const isMissing = (key: string) =>
    [key, ...getBaseForms(key, INFLECTION_SUFFIX), ...getBaseForms(key, DEGREE_SUFFIX)].every(
      (form) => !otherKeys.has(form),
    );
  const wordsByKey = groupByKeys(
    words.filter((word) => word.isCommon),
    (word) => word.glosses.slice(0, 1).map(createMeaningKey),
  );
  return [...wordsByKey]
    .filter(([key]) => ENGLISH_WORD.test(key) && isMissing(key))
    .map(([key, [commonestWord]]) => ({
      key,
      cost: getCost("gloss", 1),
      entry: createWordEntry(commonestWord!, itemIndexesByCharacter),
    }));
}
