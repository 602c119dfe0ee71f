import type { ExampleWord } from "../../../core/src/catalogue/types.ts";
import type { Definition, Definitions } from "../definitions.ts";
import { toOfficialForms } from "../sources/kanjidic.ts";
import { splitList } from "../tsv.ts";
import { removeRemarks } from "./remarks.ts";
import type { AlignedWord } from "./vocabulary.ts";

export const MAX_EXAMPLE_COUNT = 3;
const MAX_GLOSS_LENGTH = 32;
const MAX_GLOSS_PAIR_LENGTH = 26;

/** Added to the natural logarithm of a word's rank: 0.7 counts as twice as rare. */
const PENALTIES = {
  usuallyKana: 4,
  nonJoyoKanji: 4,
  irregularReading: 1.5,
  longGloss: 1.5,
  perHarderLevel: 0.35,
  perExtraKanji: 0.8,
  compound: 0.6,
  repeatedReading: 1.2,
  repeatedKanji: 2.5,
};
/** Added to a rank, because the order among the commonest words is mostly arbitrary. */
const RANK_OFFSET = 500;

/** Ordinary words that search should find, but that a lesson should not volunteer. */
const UNSUITABLE_GLOSS_PATTERN = /\b(suicide|idiot|virgin)\b/i;
/** Parentheses that hold a usage note or a Latin name. */
const VERBOSE_NOTE_PATTERN = /\((?:[A-Z]|[^)]*(?:e\.g\.|i\.e\.|etc\.|esp\.|usu\.|orig\.|:))/;

/** Parses notation such as "日本|にほん|Japan; 毎日|まいにち|every day". */
export function parseExampleWords(notation: string): ExampleWord[] {
  return splitList(notation, ";").map((entry) => {
    const [text = "", reading = "", ...glosses] = entry.split("|").map((field) => field.trim());
    return { text: toOfficialForms(text), reading, gloss: glosses.join("|") };
  });
}

/** True when both glosses have a word with the same stem: "colour" and "color". */
function isRewording(first: string, second: string): boolean {
  return first.match(/\b[a-z]{3}/gi)?.some((stem) => second.includes(stem)) ?? false;
}

/** Returns the first one or two short `glosses` of a sense, without their usage notes. */
export function shortenGloss(glosses: readonly string[]): string {
  const candidates = glosses
    .map((gloss) =>
      gloss.length > MAX_GLOSS_LENGTH || VERBOSE_NOTE_PATTERN.test(gloss)
        ? removeRemarks(gloss)
        : gloss,
    )
    .filter(Boolean);
  const [first, second] = new Set(candidates.filter((gloss) => gloss.length <= MAX_GLOSS_LENGTH));
  if (!first) return candidates[0] ?? "";
  // One gloss can mislead: the first of 予算 is "estimate", and the second "budget".
  const pair = `${first}, ${second}`;
  return second && pair.length <= MAX_GLOSS_PAIR_LENGTH && !isRewording(first, second)
    ? pair
    : first;
}

function createCandidate(word: AlignedWord, item: Definition, definitions: Definitions) {
  const gloss = shortenGloss(word.senses[0] ?? []);
  const kanjiText = word.text.replace(/[々ぁ-ヿ]/g, "");
  const levels = [...kanjiText].map((character) => definitions.get(character)?.jlptLevel);

  let cost = Math.log(word.rank + RANK_OFFSET);
  if (word.isUsuallyKana) cost += PENALTIES.usuallyKana;
  if (!word.alignment) cost += PENALTIES.irregularReading;
  if (gloss.length > MAX_GLOSS_LENGTH) cost += PENALTIES.longGloss;
  if (levels.length > 1) cost += PENALTIES.compound + (levels.length - 2) * PENALTIES.perExtraKanji;
  for (const level of levels) {
    cost += level
      ? Math.max(0, (item.jlptLevel ?? 0) - level) * PENALTIES.perHarderLevel
      : PENALTIES.nonJoyoKanji;
  }
  return {
    example: { text: word.text, reading: word.reading, gloss },
    kanjiText,
    itemReading: word.alignment?.get(item.id),
    cost,
  };
}

/** Chooses common, easily read `words` that show different readings of `item`. */
export function chooseExampleWords(
  item: Definition,
  words: readonly AlignedWord[],
  definitions: Definitions,
): ExampleWord[] {
  let candidates = words
    .filter((word) => !UNSUITABLE_GLOSS_PATTERN.test(word.senses[0]?.join(" ") ?? ""))
    .map((word) => createCandidate(word, item, definitions));
  const examples: ExampleWord[] = [];
  while (examples.length < MAX_EXAMPLE_COUNT && candidates.length > 0) {
    const best = candidates.reduce((a, b) => (b.cost < a.cost ? b : a));
    examples.push(best.example);
    candidates = candidates.filter(
      ({ example }) => example.text !== best.example.text && example.gloss !== best.example.gloss,
    );
    for (const candidate of candidates) {
      if (candidate.itemReading === best.itemReading) candidate.cost += PENALTIES.repeatedReading;
      if (candidate.kanjiText === best.kanjiText) candidate.cost += PENALTIES.repeatedKanji;
    }
  }
  return examples;
}
