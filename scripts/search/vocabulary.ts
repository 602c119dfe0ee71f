import { toRomaji } from "wanakana";

import type { Word } from "../../core/src/catalogue/types.ts";
import type { Counter } from "../../core/src/search/words/counters.ts";
import type { Headword, WordClass } from "../../core/src/search/words/types.ts";
import { groupByKeys } from "../content/group-by.ts";
import { JOYO_IDS } from "../content/sources/kanjidic.ts";
import { splitList } from "../content/tsv.ts";
import { removeRemarks } from "../content/words/remarks.ts";
import { listCountWords } from "./counters.ts";
import type { SearchRow } from "./files.ts";
import { getRankRarity, type WithRarity } from "./rarity.ts";
import type { SearchTables } from "./tables.ts";
import { getWordKey } from "./word-key.ts";

/** What all the sources together say about one word. */
export interface SearchWord extends Headword {
  wordClass: WordClass;
  /** From 0 to 1 for a word whose reading is in the index. */
  rarity?: number;
  /** The English that finds it: what our tables list, and what a dictionary gives. */
  listedEnglish: string[];
  glosses: string[];
  /** EDICT marks it as common. */
  isCommon?: boolean;
  isUsuallyKana: boolean;
  /** Its spelling more often has another reading. */
  isSecondary: boolean;
  /** False for a phrase or a count, which in text is read from its pieces. */
  isLexeme: boolean;
}

/** The rank at which rarity reaches 1. The course's words come first, then other common words. */
const RANK_COUNT = 20_000;
const RARITIES = {
  kanaWord: 0.03,
  everyday: 0.15,
  /** From the first of each kind of listed name to the 300th. */
  listedName: { first: 0.25, step: 0.001 },
  count: 0.62,
  otherSurname: 1,
};
const INDEXED_SURNAME_COUNT = 2000;
const MAX_GLOSS_LENGTH = 60;
const REGULAR_VERB_CLASSES: WordClass[] = ["godan", "ichidan"];
const KATAKANA_WORD = /^[ァ-ー]+$/;

/** Spells a name as passports do, without long vowels: さとう is Sato. */
function romanizeName(reading: string): string {
  const romaji = toRomaji(reading)
    .replace(/o[ou]/g, "o")
    .replace(/uu(?!ra$|chi$)/g, "u");
  return romaji.charAt(0).toUpperCase() + romaji.slice(1);
}

function formatGloss(glosses: readonly string[]): string {
  const [first = "", second] = glosses;
  if (first.length > MAX_GLOSS_LENGTH) {
    return `${first.slice(0, first.lastIndexOf(" ", MAX_GLOSS_LENGTH))}…`;
  }
  return second && first.length + second.length < MAX_GLOSS_LENGTH / 3
    ? `${first}, ${second}`
    : first;
}

function parseDictionaryRow(row: SearchRow<"dictionary">, rank: number): SearchWord {
  const glosses = splitList(row.glosses, ";");
  const isCommon = row.tags.includes("common");
  const isIndexed = isCommon && !KATAKANA_WORD.test(row.word);
  return {
    text: row.word,
    reading: row.reading,
    gloss: formatGloss(glosses),
    wordClass: row.class as WordClass,
    rarity: isIndexed ? getRankRarity(rank, RANK_COUNT) : undefined,
    listedEnglish: [],
    glosses,
    isCommon,
    isUsuallyKana: row.tags.includes("kana") || row.word === row.reading,
    isSecondary: row.tags.includes("secondary"),
    isLexeme: true,
  };
}

/** Merges the dictionary, the course's words, counts and the edited tables. */
export function mergeVocabulary(
  tables: SearchTables,
  courseWords: readonly Word[],
  counters: readonly Counter[],
  standardize: (text: string) => string,
): SearchWord[] {
  const wordsByKey = new Map<string, SearchWord>();

  /** Returns the word that `headword` is, adding it if it is new, and no rarer than `rarity`. */
  function mergeWord(headword: Headword & Partial<SearchWord>, rarity?: number): SearchWord {
    const text = standardize(headword.text);
    const isAffix = headword.wordClass === "prefix" || headword.wordClass === "suffix";
    const key =
      getWordKey({ text, reading: headword.reading }) + (isAffix ? headword.wordClass : "");
    const word = wordsByKey.get(key) ?? {
      wordClass: "noun",
      listedEnglish: [],
      glosses: [],
      isUsuallyKana: false,
      isSecondary: false,
      isLexeme: true,
      ...headword,
      text,
    };
    if (rarity !== undefined) word.rarity = Math.min(rarity, word.rarity ?? rarity);
    wordsByKey.set(key, word);
    return word;
  }

  tables.dictionary.forEach((row, index) => {
    mergeWord(parseDictionaryRow(row, courseWords.length / 2 + index));
  });
  const wordsByText = groupByKeys(wordsByKey.values(), (word) => [word.text]);

  for (const { word, reading } of tables.preferredReadings) {
    const text = word.replace("〜", "");
    if (text === word || reading === "") continue;
    const { gloss } = wordsByText.get(standardize(text))![0]!;
    mergeWord({ text, reading, gloss, wordClass: word.endsWith("〜") ? "prefix" : "suffix" });
  }
  for (const count of listCountWords(counters)) {
    // Without its remarks, the dictionary's gloss of 三本 is just "three".
    mergeWord({ ...count, isLexeme: false }, RARITIES.count).gloss = count.gloss;
  }
  for (const { text, reading, gloss, rank } of courseWords) {
    const headword = { text, reading, gloss, isSecondary: wordsByText.has(text) };
    const word = mergeWord(headword, getRankRarity(rank, RANK_COUNT));
    const glosses = [...new Set([...removeRemarks(gloss).split(/[,;] /), ...word.glosses])];
    Object.assign(word, { gloss, glosses, isUsuallyKana: false, isLexeme: true });
  }
  for (const { word: text, reading, english } of tables.everyday) {
    const listedEnglish = splitList(english, ";");
    const gloss = listedEnglish[0]!;
    const word = mergeWord({ text, reading, gloss, isLexeme: false }, RARITIES.everyday);
    word.listedEnglish.push(...listedEnglish);
  }
  for (const { word: text, reading, class: wordClass, gloss } of tables.kanaWords) {
    const word = mergeWord({ text, reading, gloss }, RARITIES.kanaWord);
    Object.assign(word, { gloss, wordClass, isUsuallyKana: text === reading });
  }
  tables.names.forEach(({ word: text, reading, kind, english }, index) => {
    const names = english === "" ? [romanizeName(reading)] : splitList(english, ";");
    const rank = index - tables.names.findIndex((row) => row.kind === kind);
    const rarity = RARITIES.listedName.first + rank * RARITIES.listedName.step;
    const gloss = `${names[0]} (${kind})`;
    const word = mergeWord({ text, reading, gloss, wordClass: "name" }, rarity);
    word.listedEnglish.push(...names);
  });
  const listedReadings = new Set(tables.names.map((row) => row.reading));
  tables.surnames.forEach(({ word: text, reading }, index) => {
    const gloss = `${romanizeName(reading)} (surname)`;
    const surname = { text, reading, gloss, wordClass: "name", isLexeme: text.length > 1 } as const;
    // Someone who types "tanaka" wants 田中, not its rare homophones.
    const isIndexed = index < INDEXED_SURNAME_COUNT && !listedReadings.has(reading);
    mergeWord(surname, isIndexed ? RARITIES.otherSurname : undefined);
  });
  return resolveKanaSpellings([...wordsByKey.values()]);
}

/** A verb in kana means its commonest homophone: かく is 書く, though 掻く is usually in kana. */
function resolveKanaSpellings(words: readonly SearchWord[]): SearchWord[] {
  const wordsByReading = groupByKeys(words, (word) => [word.reading]);
  const hasCommonerHomophone = ({ reading, wordClass, rarity = 1 }: SearchWord) =>
    wordsByReading
      .get(reading)!
      .some((other) => other.wordClass === wordClass && (other.rarity ?? 1) < rarity);
  return words.map((word) =>
    REGULAR_VERB_CLASSES.includes(word.wordClass) && hasCommonerHomophone(word)
      ? { ...word, isUsuallyKana: word.text === word.reading }
      : word,
  );
}

/** Returns the words that typing finds. Of 友達 and 友だち, the second would only repeat a row. */
export function selectIndexedWords(words: readonly SearchWord[]): WithRarity<SearchWord>[] {
  const candidates = words
    .filter((word): word is WithRarity<SearchWord> => word.rarity !== undefined)
    .sort((a, b) => a.rarity - b.rarity);
  const isRespelling = (word: SearchWord, other: SearchWord) =>
    [...word.text].every(
      (character) => !JOYO_IDS.has(character) || other.text.includes(character),
    ) && word.glosses.some((gloss) => other.glosses.includes(gloss) || other.gloss === gloss);
  return [...groupByKeys(candidates, (word) => [word.reading]).values()].flatMap((homophones) =>
    homophones.filter(
      (word, index) => !homophones.slice(0, index).some((other) => isRespelling(word, other)),
    ),
  );
}
