import { getPartName } from "../../core/src/catalogue/names.ts";
import type { Kanji } from "../../core/src/catalogue/types.ts";
import type { Definition } from "./definitions.ts";

interface StoryMark {
  /** The marked text, in the form that `normalizeName` returns. */
  name: string;
  /** True for `**keyword**`, false for `*part*`. */
  isOwnName: boolean;
  /** UTF-16 offsets into the plain text. */
  start: number;
  end: number;
}

const MARK_PATTERN = /(\*\*?)([^*\s](?:[^*]*[^*\s])?)\1/g;

/** Returns the form in which names are compared: lower case, with straight apostrophes. */
export function normalizeName(name: string): string {
  return name.toLowerCase().replaceAll("’", "'");
}

export function getNormalizedPartName(item: Definition): string {
  return normalizeName(getPartName(item));
}

/** Returns the item's keyword and part name, normalized. */
export function listOwnNames(item: Definition): string[] {
  return [item.keyword, item.partName ?? ""].filter(Boolean).map(normalizeName);
}

export function parseStoryMarkup(markup: string): { text: string; marks: StoryMark[] } {
  const marks: StoryMark[] = [];
  let removedLength = 0;
  const text = markup.replace(
    MARK_PATTERN,
    (_match, delimiter: string, name: string, offset: number) => {
      const start = offset - removedLength;
      marks.push({
        name: normalizeName(name),
        isOwnName: delimiter === "**",
        start,
        end: start + name.length,
      });
      removedLength += 2 * delimiter.length;
      return name;
    },
  );
  return { text, marks };
}

/** Converts `markup` to plain text and highlights that refer to `components`. */
export function compileStory(
  markup: string,
  components: readonly Definition[],
): Pick<Kanji, "story" | "storyHighlights"> {
  const { text, marks } = parseStoryMarkup(markup);
  const highlighted = new Set<Definition>();
  const storyHighlights = marks.map(({ name, isOwnName, start, end }) => {
    // A form and its base can share a name. Their marks are assigned in writing order.
    const matches = isOwnName
      ? []
      : components.filter((item) => getNormalizedPartName(item) === name);
    const component = matches.find((item) => !highlighted.has(item)) ?? matches[0];
    if (component) highlighted.add(component);
    return { start, end, componentId: component?.id ?? null };
  });
  return { story: text, storyHighlights };
}
