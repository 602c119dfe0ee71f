import type { Definitions } from "../definitions.ts";
import type { ReportError } from "../errors.ts";
import { CONTENT_FILES } from "../files.ts";
import type { Content } from "../read-content.ts";
import { MAX_EXAMPLE_COUNT, parseExampleWords } from "../words/example-words.ts";

/** Ranking finds poor words for the commonest kanji, so these levels need chosen ones. */
const CHOSEN_WORD_LEVELS: readonly (number | null)[] = [5, 4];
const KANA_PATTERN = /^[ぁ-ヿ]+$/;

/** Checks the editor's example words. */
export function checkExamples(
  examples: Content["examples"],
  definitions: Definitions,
  reportError: ReportError,
): void {
  const file = CONTENT_FILES.examples;
  for (const { id, jlptLevel } of definitions.values()) {
    if (CHOSEN_WORD_LEVELS.includes(jlptLevel) && !examples.get(id)?.words) {
      reportError(file, id, `missing words; every N${jlptLevel} kanji needs them`);
    }
  }
  for (const { item, words: notation } of examples.values()) {
    const words = parseExampleWords(notation);
    if (words.length > MAX_EXAMPLE_COUNT) {
      reportError(file, item, `has ${words.length} words; the maximum is ${MAX_EXAMPLE_COUNT}`);
    }
    if (new Set(words.map((word) => word.text)).size < words.length)
      reportError(file, item, "repeats a word");
    for (const { text, reading, gloss } of words) {
      if (!KANA_PATTERN.test(reading) || !gloss || gloss.includes("|")) {
        reportError(file, item, `"${text}" must be like "日本|にほん|Japan"`);
      } else if (!text.includes(item)) {
        reportError(file, item, `the word ${text} does not contain ${item}`);
      }
    }
  }
}
