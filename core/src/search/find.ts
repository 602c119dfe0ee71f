import { toMeaningKey } from "./english.ts";
import { addHosts, getPartGroup, parsePartList } from "./match-parts.ts";
import { matchAsciiWord, matchTerms } from "./match-terms.ts";
import { normalizeText } from "./normalize.ts";
import { ResultList } from "./result-list.ts";
import type { PartGroup, SearchIndex } from "./search-index.ts";
import type { Postings } from "./term-table.ts";
import type { SearchResult } from "./types.ts";

/** In characters. */
export const SEARCH_LENGTH_LIMIT = 2000;

/** In normalized text, whatever is not Latin or kana is a kanji, a radical or a stroke. */
const IDEOGRAPH = /[^ -žぁ-ー]/;
/** The commonest query. It is already normalized, and names at most one part. */
const ASCII_WORD = /^[a-z]+$/;

export function isQueryTooLong(query: string): boolean {
  if (query.length <= SEARCH_LENGTH_LIMIT) return false;
  // A character is one or two UTF-16 units.
  return query.length > 2 * SEARCH_LENGTH_LIMIT || [...query].length > SEARCH_LENGTH_LIMIT;
}

/** Lists each kanji of `text` in order, and the kanji that they form together. */
function findByCharacters(index: SearchIndex, text: string): SearchResult[] {
  const list = new ResultList(index);
  const partGroups = parsePartList(index, text);
  // "女 子" lists the parts of 好, whereas "女子" is first of all a word.
  const isPartList = text.includes(" ");
  if (isPartList) addHosts(list, index, partGroups);
  for (const character of text) {
    const itemIndex = index.itemIndexesByCharacter[character];
    if (itemIndex === undefined) continue;
    const standardIndex = index.standardIndexesByComponent[character];
    if (standardIndex !== undefined) list.addItem(standardIndex, "variant", character);
    const kind = index.itemIds[itemIndex] === character ? "character" : "variant";
    list.addItem(itemIndex, kind, character);
  }
  if (!isPartList) addHosts(list, index, partGroups);
  return list.results;
}

/** Lists exact readings and meanings, then the hosts of named parts, then inexact matches. */
function listMatches(
  index: SearchIndex,
  postings: Postings,
  partGroups: readonly PartGroup[],
): SearchResult[] {
  const list = new ResultList(index);
  list.addPostings(postings.exact);
  addHosts(list, index, partGroups);
  list.addPostings(postings.approximate);
  return list.results;
}

function findByAsciiWord(index: SearchIndex, word: string): SearchResult[] {
  const partGroup = getPartGroup(index, word);
  return listMatches(index, matchAsciiWord(index, word), partGroup ? [partGroup] : []);
}

/** Lists the matches of each word of a phrase, those that match the most words first. */
function findBySeparateWords(index: SearchIndex, text: string): SearchResult[] {
  function listPostings(postings: readonly number[]): SearchResult[] {
    const list = new ResultList(index);
    list.addPostings(postings);
    return list.results;
  }

  const words = [...new Set(toMeaningKey(text).split(" "))];
  const postingLists = words.map((word, wordIndex) => {
    const { exact, approximate } = matchTerms(index, word);
    // The last word may be unfinished.
    return wordIndex === words.length - 1 ? [...exact, ...approximate] : exact;
  });
  if (postingLists.some((postings) => postings.length === 0)) return [];
  const wordCounts = new Map<string, number>();
  for (const { id } of postingLists.flatMap(listPostings)) {
    wordCounts.set(id, (wordCounts.get(id) ?? 0) + 1);
  }
  return listPostings(postingLists.flat()).sort(
    (a, b) => wordCounts.get(b.id)! - wordCounts.get(a.id)!,
  );
}

/** Tries every interpretation of `query`, and returns each item's best match, best first. */
export function findMatches(index: SearchIndex, query: string): SearchResult[] {
  if (isQueryTooLong(query)) return [];
  if (ASCII_WORD.test(query)) return findByAsciiWord(index, query);
  const text = normalizeText(query);
  if (text === "") return [];
  if (IDEOGRAPH.test(text)) return findByCharacters(index, text);
  const results = listMatches(index, matchTerms(index, text), parsePartList(index, text));
  return results.length === 0 && text.includes(" ") ? findBySeparateWords(index, text) : results;
}
