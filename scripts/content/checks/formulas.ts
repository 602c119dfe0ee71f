import { type Definition, type Definitions, getComponents } from "../definitions.ts";
import type { ReportError } from "../errors.ts";
import { groupByKeys } from "../group-by.ts";
import type { Content } from "../read-content.ts";
import {
  getNormalizedPartName,
  listOwnNames,
  normalizeName,
  parseStoryMarkup,
} from "../story-markup.ts";

interface FormulaRule {
  /** What the error message calls a phrase. */
  label: string;
  listPhrases: (words: readonly string[]) => string[];
  maxStoryCount: number;
}

const MASK = "_";
const WORD_PATTERN = /[\p{L}\p{N}_]+(?:'\p{L}+)*/gu;
const MAX_LISTED_ID_COUNT = 8;

function splitWords(text: string): string[] {
  return normalizeName(text).match(WORD_PATTERN) ?? [];
}

/** Returns the story's words, with one mask for each mark and for each unmarked use of `names`. */
function maskStory(markup: string, names: readonly string[]): string[] {
  const { text, marks } = parseStoryMarkup(markup);
  const maskedText = marks.reduceRight(
    (result, { start, end }) => result.slice(0, start) + MASK + result.slice(end),
    text,
  );
  // An inflection after a mark, as in *tree*s, is part of the masked word.
  const words = splitWords(maskedText).map((word) => (word.includes(MASK) ? MASK : word));
  for (const nameWords of names.map(splitWords).filter((name) => name.length > 0)) {
    for (let start = 0; start < words.length; start++) {
      const isMatch = nameWords.every((word, offset) => words[start + offset] === word);
      if (isMatch) words.splice(start, nameWords.length, MASK);
    }
  }
  return words;
}

function listRuns(words: readonly string[], runLength: number, maxMaskCount: number): string[] {
  return words
    .map((_, start) => words.slice(start, start + runLength))
    .filter(
      (run) =>
        run.length === runLength && run.filter((word) => word === MASK).length <= maxMaskCount,
    )
    .map((run) => run.join(" "));
}

function createRules(itemCount: number): FormulaRule[] {
  const getShare = (percent: number) => Math.floor((itemCount * percent) / 100);
  return [
    { label: "the masked story", listPhrases: (words) => [words.join(" ")], maxStoryCount: 1 },
    { label: "the run", listPhrases: (words) => listRuns(words, 7, 2), maxStoryCount: 5 },
    { label: "the run", listPhrases: (words) => listRuns(words, 5, 1), maxStoryCount: getShare(1) },
    {
      label: "the opening",
      listPhrases: (words) => listRuns(words.slice(0, 3), 3, 0),
      maxStoryCount: getShare(2),
    },
  ];
}

/** Checks that the stories follow no template, once names and keywords are masked. */
export function checkFormulas(
  stories: Content["stories"],
  definitions: Definitions,
  reportError: ReportError,
): void {
  function listNames(item: Definition | undefined): string[] {
    if (!item) return [];
    return [...listOwnNames(item), ...getComponents(item, definitions).map(getNormalizedPartName)];
  }

  const maskedStories = Array.from(stories.values(), (row) => ({
    ...row,
    words: maskStory(row.story, listNames(definitions.get(row.item))),
  }));

  for (const { label, listPhrases, maxStoryCount } of createRules(definitions.size)) {
    // A long formula has many overlapping runs; each story is reported once for each rule.
    const reportedIds = new Set<string>();
    for (const [phrase, rows] of groupByKeys(maskedStories, ({ words }) => listPhrases(words))) {
      if (rows.length <= maxStoryCount) continue;
      const listedIds = rows
        .slice(0, MAX_LISTED_ID_COUNT)
        .map((row) => row.item)
        .join(" ");
      const message = `${label} "${phrase}" is in ${rows.length} stories, such as ${listedIds}; the maximum is ${maxStoryCount}`;
      for (const { file, item } of rows) {
        if (!reportedIds.has(item)) reportError(file, item, message);
        reportedIds.add(item);
      }
    }
  }
}
