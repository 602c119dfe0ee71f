import { getBaseForms, INFLECTION_SUFFIX } from "../english.ts";
import { LATIN } from "../normalize.ts";
import { getOwnValue, type PartGroup, type SearchIndex } from "../search-index.ts";
import { replaceNumberWords } from "./number-words.ts";

/** Caps the backtracking in `assignNodes`. No learner names more parts of one kanji. */
const MAX_PART_COUNT = 8;
const MAX_NAME_WORD_COUNT = 3;
const CONJUNCTIONS = new Set(["and", "plus", "with"]);
/** A single Latin word, or any text with hiragana. */
const NOT_A_LIST = /^[a-zà-ž]+$|[ぁ-ゖ]/;
/** A Latin word, or any other single character. */
const TOKEN = /[a-z0-9']+|[^ ][\udc00-\udfff]?/g;

/** Words that say where a part is: "a roof over a woman". */
const LAYOUT_WORDS =
  /\b(?:(?:on|at|to) (?:the |its )?(?:left|right|top|bottom|side)(?: side)?(?: of)?|(?:in the middle|inside|left|right|made(?: up)?) of|next to|leaning (?:on|against)|made from|beside|over|above|under(?:neath)?|below|beneath|inside|around|behind|between|together|side by side|stacked|in|on|by|an?|the|it|them)\b/g;
/** "3 trees", "3 x 木", or "tree x3". */
const REPEATED_PART = /([^\d ]+?) ?x ?([2-4])\b|\b([2-4]) ?(?:x )?([^\d ]+)/g;

export function getPartGroup(index: SearchIndex, name: string): PartGroup | undefined {
  const groupIndex = getOwnValue(index.partGroupIndexesByName, name);
  return groupIndex === undefined ? undefined : index.partGroups[groupIndex];
}

/** Accepts an inflected `name`, as stories use: "gate ears" is 門 and 耳. */
function findInflectedPartGroup(index: SearchIndex, name: string): PartGroup | undefined {
  let group = getPartGroup(index, name);
  if (group) return group;
  const forms = getBaseForms(name, INFLECTION_SUFFIX);
  for (let rank = 0; !group && rank < forms.length; rank++) {
    group = getPartGroup(index, forms[rank]!);
  }
  return group;
}

/** Prefers long names: "fire rice field" is 火 and 田, not 火, 米 and 田. */
function parseTokens(index: SearchIndex, tokens: readonly string[]): PartGroup[] | undefined {
  if (tokens.length === 0) return [];
  if (CONJUNCTIONS.has(tokens[0]!)) return parseTokens(index, tokens.slice(1));
  for (let length = Math.min(MAX_NAME_WORD_COUNT, tokens.length); length > 0; length--) {
    const name = length === 1 ? tokens[0]! : tokens.slice(0, length).join(" ");
    const group = findInflectedPartGroup(index, name);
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

/** Replaces a match of REPEATED_PART with its name, repeated. */
function expandRepeatedPart(_match: string, ...captures: (string | undefined)[]): string {
  const [leadingName, trailingCount, leadingCount, trailingName] = captures;
  return `${leadingName ?? trailingName} `.repeat(Number(trailingCount ?? leadingCount));
}

/** Returns the parts that `text` describes in words, if it describes several: "three trees". */
export function parsePartDescription(index: SearchIndex, text: string): PartGroup[] {
  const partList = replaceNumberWords(text.replace("double", "2").replace("triple", "3"))
    .replace(LAYOUT_WORDS, "")
    .replace(REPEATED_PART, expandRepeatedPart);
  const groups = partList === text ? [] : parsePartList(index, partList);
  return groups.length > 1 ? groups : [];
}
