import { readInteger, UNIT_LIMIT } from "./packed-integers.ts";
import { ENTRY_KINDS, type PartGroup, type SearchIndex } from "./search-index.ts";
import { COST_UNIT } from "./term-table.ts";
import type { SearchResult } from "./types.ts";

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
  private readonly index: SearchIndex;

  constructor(index: SearchIndex) {
    this.index = index;
    currentListId++;
  }

  addItem(itemIndex: number, kind: SearchResult["kind"], text: string): void {
    if (markListed(itemIndex))
      this.results.push({ id: this.index.itemIds[itemIndex]!, kind, text });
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

  /** Adds the items of `postings` in order of ascending cost. */
  addPostings(postings: readonly number[]): void {
    const { length } = postings;
    if (length === 0) return;
    const { results } = this;
    const { itemIds, entries } = this.index;
    const ranked = sortPostings(postings);
    for (let rank = 0; rank < length; rank++) {
      const start = ranked[rank]! % COST_UNIT;
      const header = readInteger(entries, start);
      const kind = ENTRY_KINDS[header & 0b11]!;
      const itemsEnd = start + 1 + ((header >> 2) & 0b1111);
      const text = entries.slice(itemsEnd, itemsEnd + (header >> 6));
      for (let offset = start + 1; offset < itemsEnd; offset++) {
        const itemIndex = readInteger(entries, offset);
        if (markListed(itemIndex)) results.push({ id: itemIds[itemIndex]!, kind, text });
      }
    }
  }
}
