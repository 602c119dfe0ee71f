import { addHostMatches, addHosts, isExactHost, matchHosts } from "./match-parts.ts";
import { LATIN } from "./normalize.ts";
import { parsePartDescription, parsePartList } from "./query/part-names.ts";
import type { ResultList } from "./result-list.ts";
import type { SearchIndex } from "./search-index.ts";
import { findCounts } from "./words/counters.ts";

/** A date or a count with its numbers in digits: 3月3日, 500円. */
const COUNTS_ONLY = /^(?:\d+ ?[^\d a-z]{1,2} ?)+$/;

function addTypedCharacters(list: ResultList, index: SearchIndex, text: string): void {
  for (const character of text) {
    const itemIndex = index.itemIndexesByCharacter[character];
    if (itemIndex === undefined) continue;
    const standardIndex = index.standardIndexesByComponent[character];
    if (standardIndex !== undefined) list.addItem(standardIndex, "variant", character);
    const kind = index.itemIds[itemIndex] === character ? "character" : "variant";
    list.addItem(itemIndex, kind, character);
  }
}

/**
 * Adds each kanji of `text` in order, and the kanji that contain them all. A kanji that they form
 * exactly comes first if `isPartList`: "女 子" asks for 好, whereas 女子 and 女・子 are text.
 */
export function addCharacterMatches(
  list: ResultList,
  index: SearchIndex,
  text: string,
  isPartList: boolean,
): void {
  const hasLatin = LATIN.test(text);
  const describedGroups = hasLatin ? parsePartDescription(index, text) : [];
  const groups = describedGroups.length > 0 ? describedGroups : parsePartList(index, text);

  if (hasLatin && COUNTS_ONLY.test(text)) {
    addTypedCharacters(list, index, text);
    // A number is listed with its counter first, and then alone.
    findCounts(text, index.counters)
      .filter((count, rank, counts) => count.start !== counts[rank - 1]?.start)
      .forEach((count) => list.addWord(count.headword));
  } else if (isPartList && groups.length > 1) {
    const matches = matchHosts(index, groups);
    addHostMatches(list, index, matches.filter(isExactHost));
    addTypedCharacters(list, index, text);
    addHostMatches(list, index, matches);
  } else {
    addTypedCharacters(list, index, text);
    addHosts(list, index, groups);
  }
}
