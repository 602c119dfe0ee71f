import { getPartName } from "../../../core/src/catalogue/names.ts";
import { type Definition, type Definitions, getComponents } from "../definitions.ts";
import type { ReportError } from "../errors.ts";
import { STORY_DIRECTORY } from "../files.ts";
import type { Content } from "../read-content.ts";
import {
  getNormalizedPartName,
  listOwnNames,
  normalizeName,
  parseStoryMarkup,
} from "../story-markup.ts";

const MIN_WORD_COUNT = 12;
const MAX_WORD_COUNT = 40;

function* findStoryErrors(
  markup: string,
  item: Definition,
  components: readonly Definition[],
): Generator<string> {
  const { text, marks } = parseStoryMarkup(markup);
  const ownMarks = new Set(marks.filter((mark) => mark.isOwnName).map((mark) => mark.name));
  const partMarks = new Set(marks.filter((mark) => !mark.isOwnName).map((mark) => mark.name));

  if (text.includes("*")) yield "has an asterisk that is in no *part* or **keyword** mark";
  if (!ownMarks.has(normalizeName(item.keyword))) yield `omits its keyword **${item.keyword}**`;
  if (item.partName && !ownMarks.has(normalizeName(item.partName))) {
    yield `does not introduce its own part name **${item.partName}**`;
  }
  for (const component of components) {
    if (!partMarks.has(getNormalizedPartName(component))) {
      yield `omits its part ${component.id} *${getPartName(component)}*`;
    }
  }
  for (const name of ownMarks) {
    if (!listOwnNames(item).includes(name))
      yield `**${name}** is not its keyword or its own part name`;
  }
  for (const name of partMarks) {
    if (!components.map(getNormalizedPartName).includes(name))
      yield `*${name}* is not the name of one of its parts`;
  }

  const wordCount = text.split(" ").filter((word) => /[\p{L}\p{N}]/u.test(word)).length;
  if (wordCount < MIN_WORD_COUNT || wordCount > MAX_WORD_COUNT) {
    yield `has ${wordCount} words; expected ${MIN_WORD_COUNT} to ${MAX_WORD_COUNT}`;
  }
}

/** Checks each story's marks and length. */
export function checkStories(
  stories: Content["stories"],
  definitions: Definitions,
  reportError: ReportError,
): void {
  for (const row of stories.values()) {
    const item = definitions.get(row.item);
    if (!item) continue;
    for (const message of findStoryErrors(row.story, item, getComponents(item, definitions))) {
      reportError(row.file, row.item, message);
    }
  }
}

export function checkMissingStories(
  stories: Content["stories"],
  definitions: Definitions,
  reportError: ReportError,
): void {
  for (const id of definitions.keys()) {
    if (!stories.has(id)) reportError(STORY_DIRECTORY, id, "missing story");
  }
}
