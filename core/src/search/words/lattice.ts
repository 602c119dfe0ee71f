import { type Counter, findCounts } from "./counters.ts";
import { deinflect, type Deinflection, getFormsCost } from "./deinflect.ts";
import { FUNCTION_WORDS } from "./function-words.ts";
import type { Lexicon, WordClass, WordMatch } from "./types.ts";

/** One way to read the text between two UTF-16 offsets. */
export interface Token {
  start: number;
  end: number;
  type: WordClass | "count" | "functionWord" | "foreign" | "punctuation" | "unknown";
  cost: number;
  match?: WordMatch;
  isHiragana?: boolean;
}

/** A word costs more than the spread of `LexiconEntry.cost`, so longer matches usually win. */
const TOKEN_COSTS = {
  word: 100,
  count: 105,
  functionWord: 45,
  foreign: 190,
  unknown: 260,
};

const MAX_WORD_LENGTH = 10;
const MAX_INFLECTED_LENGTH = 24;

const JAPANESE_RUN = /[々ぁ-ゖァ-ヺー\u3400-\u9fff\ud840-\ud8bf\udc00-\udfff]+/g;
const HIRAGANA_ONLY = /^[ぁ-ゖ]+$/;
const FOREIGN_RUN = /[ァ-ヺー]+|[a-z]+/gi;

/** Returns the cost of a word with a `rarity` from 0 to 1 that is written as its reading `kana`. */
export function getKanaSpellingCost(kana: string, rarity: number, isUsuallyKana: boolean): number {
  const cost = isUsuallyKana ? 10 + 20 * rarity : 25 + 50 * rarity;
  // Nearly every single kana is some word.
  return kana.length === 1 ? cost + 50 : cost;
}

/** Lists the words whose last character is the last of `window`, which starts at `offset`. */
function listWordTokens(window: string, offset: number, lexicon: Lexicon): Token[] {
  const end = offset + window.length;
  const tokens: Token[] = [];

  function addTokens(text: string, deinflection?: Deinflection): void {
    const forms = deinflection?.forms ?? [];
    const lastStart = deinflection?.rootLength ?? text.length - 1;
    for (let index = Math.max(0, text.length - MAX_WORD_LENGTH); index <= lastStart; index++) {
      const start = offset + index;
      const word = text.slice(index);
      if (!deinflection && FUNCTION_WORDS.has(word)) {
        tokens.push({ start, end, type: "functionWord", cost: TOKEN_COSTS.functionWord });
      }
      for (const entry of lexicon(word)) {
        if (deinflection && entry.wordClass !== deinflection.wordClass) continue;
        const { wordClass, cost, ...headword } = entry;
        const totalCost = TOKEN_COSTS.word + cost + getFormsCost(forms);
        const match = { headword, forms };
        const isHiragana = HIRAGANA_ONLY.test(word);
        tokens.push({ start, end, type: wordClass, cost: totalCost, match, isHiragana });
      }
    }
  }

  addTokens(window);
  for (const deinflection of deinflect(window)) addTokens(deinflection.text, deinflection);
  return tokens;
}

/** Lists every way to read each part of `text`, in order of `end`. Some path covers all of it. */
export function buildLattice(
  text: string,
  lexicon: Lexicon,
  counters: readonly Counter[],
): Token[] {
  const tokens = Array.from(text.split(""), (_, start): Token => {
    return { start, end: start + 1, type: "punctuation", cost: TOKEN_COSTS.unknown };
  });
  for (const { 0: run, index: runStart } of text.matchAll(JAPANESE_RUN)) {
    for (let length = 1; length <= run.length; length++) {
      const windowStart = Math.max(0, length - MAX_INFLECTED_LENGTH);
      tokens[runStart + length - 1]!.type = "unknown";
      tokens.push(
        ...listWordTokens(run.slice(windowStart, length), runStart + windowStart, lexicon),
      );
    }
  }
  for (const { 0: run, index: start } of text.matchAll(FOREIGN_RUN)) {
    tokens.push({ start, end: start + run.length, type: "foreign", cost: TOKEN_COSTS.foreign });
  }
  for (const { start, end, headword } of findCounts(text, counters)) {
    // The lexicon's gloss is the better one: "March" for 三月.
    const { gloss } =
      lexicon(headword.text).find(({ reading }) => reading === headword.reading) ?? headword;
    const match = { headword: { ...headword, gloss }, forms: [] };
    tokens.push({ start, end, type: "count", cost: TOKEN_COSTS.count, match });
  }
  return tokens.sort((a, b) => a.end - b.end);
}
