import { getBaseForms, INFLECTION_SUFFIX } from "../english.ts";
import { LATIN } from "../normalize.ts";
import { getOwnValue, type PartGroup, type SearchIndex } from "../search-index.ts";
import { replaceNumberWords } from "./number-words.ts";
import { compilePhrases } from "./phrases.ts";

/** Caps the backtracking in `assignNodes`. No learner names more parts of one kanji. */
const MAX_PART_COUNT = 8;
const MAX_NAME_WORD_COUNT = 3;
const CONJUNCTIONS = new Set(["and", "plus", "with"]);
/** A single Latin word, or any text with hiragana. */
const NOT_A_LIST = /^[a-zà-ž]+$|[ぁ-ゖ]/;
/** A Latin word, or any other single character, which may be a surrogate pair. */
const TOKEN = /[a-z0-9']+|[^ ][\udc00-\udfff]?/g;

/** Words that say where a part is: "a roof over a woman". */
const LAYOUT_WORDS = compilePhrases([
  "(on|at|to) [the|its] (left|right|top|bottom|side) [side] [of]",
  "(in the middle|inside|left|right|made up|made) of",
  "(next to|leaning on|leaning against|made from|side by side|together|stacked)",
  "(beside|over|above|under|underneath|below|beneath|inside|around|behind|between)",
  "(in|on|by|a|an|the|it|them)",
]);
/** "tree x3" or "木x3". */
const NAME_THEN_COUNT = /([^\d ]+?) ?x ?([2-4])\b/g;
/** "3 trees" or "3 x 木". */
const COUNT_THEN_NAME = /\b([2-4]) ?(?:x )?([^\d ]+)/g;

export function getPartGroup(index: SearchIndex, name: string): PartGroup | undefined {
  const groupIndex = getOwnValue(index.partGroupIndexesByName, name);
  return groupIndex === undefined ? undefined : index.partGroups[groupIndex];
}

/** Accepts an inflected `name`, as stories use: "gate ears" is 門 and 耳. */
function findInflectedPartGroup(index: SearchIndex, name: string): PartGroup | undefined {
  for (const form of [name, ...getBaseForms(name, INFLECTION_SUFFIX)]) {
    const group = getPartGroup(index, form);
    if (group) return group;
  }
  return undefined;
}

/** Prefers long names: "fire rice field" is 火 and 田, not 火, 米 and 田. */
function parseTokens(index: SearchIndex, tokens: readonly string[]): PartGroup[] | undefined {
  if (tokens.length === 0) return [];
  if (CONJUNCTIONS.has(tokens[0]!)) return parseTokens(index, tokens.slice(1));
  for (let length = Math.min(MAX_NAME_WORD_COUNT, tokens.length); length > 0; length--) {
    const group = findInflectedPartGroup(index, tokens.slice(0, length).join(" "));
    const otherGroups = group && parseTokens(index, tokens.slice(length));
    if (otherGroups) return [group, ...otherGroups];
  }
  return undefined;
}

/** Without Latin words, each character of `text` must be a part. */
function parseCharacters(index: SearchIndex, text: string): PartGroup[] {
  const groups: PartGroup[] = [];
  for (const character of text) {
    if (character === " ") continue;
    const group = getPartGroup(index, character);
    if (!group || groups.length === MAX_PART_COUNT) return [];
    groups.push(group);
  }
  return groups;
}

/** Returns the parts that normalized `text` lists, or none when it holds anything else. */
export function parsePartList(index: SearchIndex, text: string): PartGroup[] {
  const group = getPartGroup(index, text);
  if (group) return [group];
  if (NOT_A_LIST.test(text)) return [];
  if (!LATIN.test(text)) return parseCharacters(index, text);
  const tokens = text.match(TOKEN) ?? [];
  if (tokens.length > MAX_PART_COUNT * MAX_NAME_WORD_COUNT) return [];
  const groups = parseTokens(index, tokens) ?? [];
  return groups.length > MAX_PART_COUNT ? [] : groups;
}

function repeatName(name: string, count: string): string {
  return `${name} `.repeat(Number(count));
}

/** Returns the parts that `text` describes in words, if it describes several: "three trees". */
export function parsePartDescription(index: SearchIndex, text: string): PartGroup[] {
  const partList = replaceNumberWords(text.replace("double", "2").replace("triple", "3"))
    .replace(LAYOUT_WORDS, "")
    .replace(NAME_THEN_COUNT, (_, name: string, count: string) => repeatName(name, count))
    .replace(COUNT_THEN_NAME, (_, count: string, name: string) => repeatName(name, count));
  const groups = partList === text ? [] : parsePartList(index, partList);
  return groups.length > 1 ? groups : [];
}
