import type { Kanji } from "../../core/src/catalogue/types.ts";
import { PENALTIES } from "../../core/src/search/costs.ts";
import type { CommonWord } from "../content/words/common-words.ts";
import { removeRemarks } from "../content/words/remarks.ts";
import { type Entry, selectBestTermsPerKey, type Term } from "./entries.ts";
import { createMeaningKey, createMeaningTerms } from "./meaning-terms.ts";
import { getCost, getRankRarity } from "./rarity.ts";
import { createReadingTerms } from "./reading-terms.ts";

interface WordTerms {
  readingTerms: Term[];
  meaningTerms: Term[];
}

const KANJI = /\p{Script=Han}/gu;
const SINGLE_KANJI_WORD = /^\p{Script=Han}\p{Script=Hiragana}{0,3}$/u;
/** Longer glosses are definitions, which nobody types. */
const MAX_GLOSS_WORD_COUNT = 2;
/** To keep the index small, a rarer word has fewer glosses: up to these ranks, two and one. */
const GLOSS_RANK_LIMITS = [2000, 8000];
const MAX_SINGLE_KANJI_GLOSS_COUNT = 5;
/** Keeps the dozen words for "plan" from filling the results with their kanji. */
const MAX_WORDS_PER_GLOSS = 2;

function listGlosses(glosses: readonly string[], limit: number): string[] {
  return glosses.slice(0, limit).map(removeRemarks);
}

function createGlossTerms(
  glosses: readonly string[],
  cost: number,
  getEntry: (gloss: string) => Entry,
): Term[] {
  return glosses.flatMap((gloss, index) =>
    createMeaningKey(gloss).split(" ").length > MAX_GLOSS_WORD_COUNT
      ? []
      : createMeaningTerms(gloss, cost + index * PENALTIES.laterMeaning, getEntry(gloss)),
  );
}

function createWordTerms(word: CommonWord, rarity: number, itemIndexes: number[]): WordTerms {
  const glossCount = GLOSS_RANK_LIMITS.filter((limit) => word.rank <= limit).length;
  const mainGlosses = listGlosses(word.senses[0] ?? [], glossCount);
  const text = `${word.text} ${word.reading} ${mainGlosses.join(", ")}`.trim();
  const entry: Entry = { kind: "word", text, itemIndexes };
  // The particle は is pronounced wa, as in konbanwa.
  const readings = word.text.endsWith("は")
    ? [word.reading, word.reading.replace(/は$/, "わ")]
    : [word.reading];
  const readingTerms = readings.flatMap((reading) =>
    createReadingTerms(reading, getCost("wordReading", rarity), entry),
  );
  if (word.isUsuallyKana) return { readingTerms, meaningTerms: [] };

  const meaningTerms = SINGLE_KANJI_WORD.test(word.text)
    ? createGlossTerms(
        listGlosses(word.senses.flat(), MAX_SINGLE_KANJI_GLOSS_COUNT),
        getCost("singleKanjiGloss", rarity),
        (gloss) => ({ kind: "meaning", text: gloss, itemIndexes }),
      )
    : createGlossTerms(mainGlosses, getCost("compoundGloss", rarity), () => entry);
  return { readingTerms, meaningTerms };
}

/** Appends the kanji pages' example words that `commonWords` lacks, as the rarest words. */
export function addExampleWords(
  commonWords: readonly CommonWord[],
  items: readonly Kanji[],
): CommonWord[] {
  const commonKeys = new Set(commonWords.map(({ text, reading }) => `${text} ${reading}`));
  const exampleWords = items
    .flatMap((item) => item.words)
    .filter(({ text, reading }) => !commonKeys.has(`${text} ${reading}`))
    .map(({ text, reading, gloss }) => ({
      text,
      reading,
      rank: commonWords.length,
      isUsuallyKana: false,
      senses: [[gloss]],
    }));
  return [...commonWords, ...exampleWords];
}

/** Returns the terms that find the kanji of `words`, by a word's reading or by its English. */
export function listWordTerms(
  words: readonly CommonWord[],
  getKanjiIndex: (character: string) => number | undefined,
): WordTerms {
  const termsByWord = words.map((word) => {
    const kanjiIndexes = [...new Set(word.text.match(KANJI))].flatMap(
      (kanji) => getKanjiIndex(kanji) ?? [],
    );
    return createWordTerms(word, getRankRarity(word.rank, words.length), kanjiIndexes);
  });
  return {
    readingTerms: termsByWord.flatMap((terms) => terms.readingTerms),
    meaningTerms: selectBestTermsPerKey(
      termsByWord.flatMap((terms) => terms.meaningTerms),
      MAX_WORDS_PER_GLOSS,
    ),
  };
}
