import { MAX_OWN_STORY_LENGTH } from "../contract/stories.ts";
import { stripMarkup } from "./cells.ts";

export interface ImportedStory {
  kanjiId: string;
  text: string;
  /** True when the original exceeds MAX_OWN_STORY_LENGTH. */
  isTruncated: boolean;
}

/** Koohii writes `*part*`, `#keyword#`, and `{朝}` for a link to another kanji. */
const KOOHII_MARKS = [/\*([^*\n]+)\*/g, /#([^#\n]+)#/g, /\{([^{}\n]+)\}/g];

/** Returns undefined for an empty story. */
export function parseStory(kanjiId: string, cell = ""): ImportedStory | undefined {
  const markedText = stripMarkup(cell.replace(/<br ?\/?>/gi, "\n"));
  const text = KOOHII_MARKS.reduce((story, mark) => story.replace(mark, "$1"), markedText).trim();
  if (text === "") return undefined;

  const characters = [...text];
  if (characters.length <= MAX_OWN_STORY_LENGTH) return { kanjiId, text, isTruncated: false };
  const start = characters.slice(0, MAX_OWN_STORY_LENGTH - 1).join("");
  return { kanjiId, text: `${start}…`, isTruncated: true };
}
