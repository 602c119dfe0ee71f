import { ENTRY_KINDS, formatWordEntry } from "./entries.ts";
import { readInteger, UNIT_LIMIT } from "./packed-integers.ts";
import type { PartGroup, SearchIndex } from "./search-index.ts";
import { COST_UNIT } from "./term-table.ts";
import type { SearchResult } from "./types.ts";
import type { Token } from "./words/lattice.ts";
import type { Headword, WordMatch } from "./words/types.ts";

/** A word from the index is decoded only if it is shown. `typedText` is what matched it. */
export type WordHit = { posting: number; typedText: string } | WordMatch;

/** For each item index, the id of the last list that added it, so that a query allocates no set. */
const lastListIds = new Int32Array(UNIT_LIMIT);
let currentListId = 0;

/** Returns false when the current list already has the item. */
function markListed(itemIndex: number): boolean {
  if (lastListIds[itemIndex] === currentListId) return false;
  lastListIds[itemIndex] = currentListId;
  return true;
}

/** The postings of a single line, which is the usual case, are already in order. */
function sortPostings(postings: readonly number[]): ArrayLike<number> {
  const { length } = postings;
  let previous = 0;
  for (let index = 0; index < length; index++) {
    const posting = postings[index]!;
    if (posting < previous) return new Int32Array(postings).sort();
    previous = posting;
  }
  return postings;
}

/**
 * Collects results from best to worst, and keeps only the first match of each item. All lists share
 * `lastListIds`, so only the newest list may be added to.
 */
export class ResultList {
  readonly results: SearchResult[] = [];
  readonly wordHits: WordHit[] = [];
  private readonly index: SearchIndex;

  constructor(index: SearchIndex) {
    this.index = index;
    currentListId++;
  }

  addItem(itemIndex: number, kind: SearchResult["kind"], text: string): void {
    if (markListed(itemIndex))
      this.results.push({ id: this.index.itemIds[itemIndex]!, kind, text });
  }

  /** Adds those of `characters` that are items. */
  addCharacters(characters: Iterable<string>, kind: SearchResult["kind"], text: string): void {
    for (const character of characters) {
      const itemIndex = this.index.itemIndexesByCharacter[character];
      if (itemIndex !== undefined) this.addItem(itemIndex, kind, text);
    }
  }

  addWord(headword: Headword, forms: readonly string[] = []): void {
    this.wordHits.push({ headword, forms });
    this.addCharacters(headword.text, "word", formatWordEntry(headword));
  }

  addTokens(tokens: readonly Token[]): void {
    for (const { match } of tokens) if (match) this.addWord(match.headword, match.forms);
  }

  /** Empties the list, and returns the results that it had. */
  removeResults(): SearchResult[] {
    currentListId++;
    this.wordHits.length = 0;
    return this.results.splice(0);
  }

  addHosts({ hosts, hostParts }: PartGroup): void {
    const { results } = this;
    const { itemIds } = this.index;
    const { length } = hosts;
    for (let rank = 0; rank < length; rank++) {
      const itemIndex = readInteger(hosts, rank);
      if (!markListed(itemIndex)) continue;
      const text = itemIds[readInteger(hostParts, rank)]!;
      results.push({ id: itemIds[itemIndex]!, kind: "parts", text });
    }
  }

  /** Adds the items of `postings` in order of ascending cost, and with `typedText` their words too. */
  addPostings(postings: readonly number[], typedText?: string): void {
    const { length } = postings;
    if (length === 0) return;
    const { results } = this;
    const { itemIds, entries } = this.index;
    const ranked = sortPostings(postings);
    for (let rank = 0; rank < length; rank++) {
      // Decodes as `readEntry` does. Its allocations would double the time of a typical query.
      const start = ranked[rank]! % COST_UNIT;
      const header = readInteger(entries, start);
      const kind = ENTRY_KINDS[header & 0b111]!;
      const itemsEnd = start + 1 + ((header >> 3) & 0b11111);
      const text = entries.slice(itemsEnd, itemsEnd + (header >> 8));
      if (kind === "word" && typedText) this.wordHits.push({ posting: start, typedText });
      for (let offset = start + 1; offset < itemsEnd; offset++) {
        const itemIndex = readInteger(entries, offset);
        if (markListed(itemIndex)) results.push({ id: itemIds[itemIndex]!, kind, text });
      }
    }
  }
}
