import { addCharacterMatches } from "./match-characters.ts";
import { addHostMatches, addHosts, isExactHost, matchHosts } from "./match-parts.ts";
import { matchAsciiWord, matchTerms } from "./match-terms.ts";
import { addBestMatches, matchEachWord, tokenizeReading } from "./match-words.ts";
import { IDEOGRAPH, KANA, LATIN, normalizeText } from "./normalize.ts";
import { extractFilters, passesFilters } from "./query/filters.ts";
import { expandNumberNotation } from "./query/notation.ts";
import { getPartGroup, parsePartDescription, parsePartList } from "./query/part-names.ts";
import { listQuantities, listRequestedCounters } from "./query/quantities.ts";
import { parseRequest, type Request } from "./query/wording.ts";
import { ResultList } from "./result-list.ts";
import type { SearchIndex } from "./search-index.ts";
import type { Postings } from "./term-table.ts";
import type { SearchFilter } from "./types.ts";
import { describeCounter } from "./words/counters.ts";

/** In characters. */
export const SEARCH_LENGTH_LIMIT = 2000;

/** The commonest query. It is already normalized, and names at most one part. */
const ASCII_WORD = /^[a-z]+$/;
/** Parts are separated by spaces or plus signs. Other punctuation separates the items of a list. */
const LIST_PUNCTUATION = /[、､,，・･/／〜～~。.]/;
/** A subject may have several meanings: "hot" is 暑 and 熱. */
const ANTONYM_SUBJECT_COUNT = 2;

type Matches = Pick<ResultList, "results" | "wordHits"> & { filters?: SearchFilter[] };

export function isQueryTooLong(query: string): boolean {
  if (query.length <= SEARCH_LENGTH_LIMIT) return false;
  // A character is one or two UTF-16 units.
  return query.length > 2 * SEARCH_LENGTH_LIMIT || [...query].length > SEARCH_LENGTH_LIMIT;
}

/** Adds completions, conjugations and corrections, or reads `text` as a sentence. */
function addInexactMatches(
  list: ResultList,
  index: SearchIndex,
  text: string,
  { approximate, corrected }: Postings,
): void {
  const isSentenceLikely = KANA.test(text) || corrected.length + list.results.length === 0;
  const tokens = approximate.length === 0 && isSentenceLikely ? tokenizeReading(index, text) : [];
  // With a particle, みずを is a sentence. Without one, がこう is more likely a typo.
  const hasParticle = tokens[0]?.match && tokens.some((token) => token.type === "functionWord");
  if (!hasParticle) list.addPostings([...approximate, ...corrected], text);
  list.addTokens(tokens);
}

/** Adds the matches of several words, which may name parts, start a meaning or be a sentence. */
function addPhraseMatches(
  list: ResultList,
  index: SearchIndex,
  text: string,
  postings: Postings,
): void {
  const groups = parsePartList(index, text);
  const hosts = groups.length > 0 ? matchHosts(index, groups) : [];
  const words = postings.approximate.length === 0 ? matchEachWord(index, text) : [];
  addHostMatches(list, index, hosts.filter(isExactHost));
  list.addPostings([...postings.approximate, ...postings.corrected], text);
  addBestMatches(list, index, words);
  addInexactMatches(list, index, text, postings);
  addHostMatches(list, index, hosts);
  for (const { word, postings } of words) list.addPostings(postings, word);
}

function addRequestMatches(list: ResultList, index: SearchIndex, request: Request): void {
  const { subject, wants } = request;
  if (wants === "hosts" && !IDEOGRAPH.test(subject)) {
    const groups = parsePartList(index, subject);
    const partIndexes = groups.length === 1 ? groups[0]!.partIndexes : [];
    for (const partIndex of partIndexes) list.addItem(partIndex, "partName", subject);
    addHosts(list, index, groups);
  }
  addTextMatches(list, index, subject, true);
  // Something that "looks like a box" is found by the box.
  if (wants === "lookAlikes" && IDEOGRAPH.test(subject)) {
    for (const { id, kind, text } of list.removeResults().slice(0, 1)) {
      const itemIndex = index.itemIndexesByCharacter[id]!;
      list.addItem(itemIndex, kind, text);
      list.addCharacters(index.getItem(itemIndex).lookAlikeIds, "topic", `looks like ${id}`);
    }
  } else if (wants === "antonyms") {
    for (const { id } of list.removeResults().slice(0, ANTONYM_SUBJECT_COUNT)) {
      list.addCharacters(index.antonyms[id] ?? "", "topic", `opposite of ${id}`);
    }
  }
}

function addTextMatches(
  list: ResultList,
  index: SearchIndex,
  text: string,
  isPartList: boolean,
): void {
  const hasSpace = text.includes(" ");
  if (IDEOGRAPH.test(text)) {
    const request = hasSpace && (LATIN.test(text) || KANA.test(text)) && parseRequest(text);
    if (request) addRequestMatches(list, index, request);
    else addCharacterMatches(list, index, text, hasSpace && isPartList);
    return;
  }

  // These come first, because a rare kanji can have the exact meaning "counter for animals".
  const counters = hasSpace ? listRequestedCounters(text, index.counters) : [];
  for (const counter of counters) list.addWord(describeCounter(counter));

  const postings = matchTerms(index, text);
  if (postings.exact.length > 0) {
    list.addPostings(postings.exact, text);
    addHosts(list, index, parsePartList(index, text));
    list.addPostings(postings.approximate);
    return;
  }

  if (hasSpace) addHosts(list, index, parsePartDescription(index, text));
  if (counters.length > 0) return;

  const request = parseRequest(text);
  const quantities = listQuantities(request?.subject ?? text, index.counters);
  for (const quantity of quantities) list.addWord(quantity);
  if (hasSpace && !request) {
    addPhraseMatches(list, index, text, postings);
    return;
  }
  if (request) addRequestMatches(list, index, request);
  addHosts(list, index, parsePartList(index, text));
  if (!request && quantities.length === 0) addInexactMatches(list, index, text, postings);
}

function addAsciiWordMatches(list: ResultList, index: SearchIndex, word: string): void {
  const postings = matchAsciiWord(index, word);
  const partGroup = getPartGroup(index, word);
  list.addPostings(postings.exact, word);
  if (partGroup) list.addHosts(partGroup);
  if (postings.exact.length + postings.approximate.length === 0) {
    for (const quantity of listQuantities(word, index.counters)) list.addWord(quantity);
  }
  if (postings.exact.length === 0) addInexactMatches(list, index, word, postings);
  else list.addPostings(postings.approximate);
}

/** Tries every interpretation of `query`, and returns each item's best match, best first. */
export function findMatches(index: SearchIndex, query: string): Matches {
  const list = new ResultList(index);
  if (isQueryTooLong(query)) return list;
  if (ASCII_WORD.test(query)) {
    addAsciiWordMatches(list, index, query);
    return list;
  }

  const normalizedQuery = normalizeText(expandNumberNotation(query));
  const { text, filters } = extractFilters(normalizedQuery) ?? { text: normalizedQuery };
  if (ASCII_WORD.test(text)) addAsciiWordMatches(list, index, text);
  else if (text !== "") addTextMatches(list, index, text, !LIST_PUNCTUATION.test(query));
  if (!filters) return list;

  if (text === "") list.addCharacters(index.itemIds, "filter", "");
  const results = list.results.filter(({ id }) =>
    passesFilters(index, index.itemIndexesByCharacter[id]!, filters),
  );
  return { results, wordHits: [], filters };
}
