import { readInteger } from "./packed-integers.ts";
import { ENTRY_KINDS, type PartGroup, type SearchIndex } from "./search-index.ts";
import { COST_UNIT } from "./term-table.ts";
import type { SearchResult } from "./types.ts";

/** The postings of a single line, which is the usual case, are already in order. */
function sortPostings(postings: readonly number[]): ArrayLike<number> {
  for (let index = 1; index < postings.length; index++) {
    if (postings[index]! < postings[index - 1]!) return new Int32Array(postings).sort();
  }
  return postings;
}

/** Collects results from best to worst, and keeps only the first match of each item. */
export class ResultList {
  readonly results: SearchResult[] = [];
  private readonly itemIds: readonly string[];
  private readonly entries: string;
  /** One bit for each item. It is cheaper to allocate than a Set or a typed array. */
  private readonly listedBits: number[];

  constructor(index: SearchIndex) {
    this.itemIds = index.itemIds;
    this.entries = index.entries;
    this.listedBits = new Array<number>((index.itemIds.length >> 5) + 1).fill(0);
  }

  addItem(itemIndex: number, kind: SearchResult["kind"], text: string): void {
    const word = this.listedBits[itemIndex >> 5]!;
    const bit = 1 << (itemIndex & 31);
    if (word & bit) return;
    this.listedBits[itemIndex >> 5] = word | bit;
    this.results.push({ id: this.itemIds[itemIndex]!, kind, text });
  }

  addHosts({ hosts, hostParts }: PartGroup): void {
    const { itemIds } = this;
    for (let rank = 0; rank < hosts.length; rank++) {
      this.addItem(readInteger(hosts, rank), "parts", itemIds[readInteger(hostParts, rank)]!);
    }
  }

  /** Adds the items of `postings` in order of ascending cost. */
  addPostings(postings: readonly number[]): void {
    if (postings.length === 0) return;
    const { entries } = this;
    const ranked = sortPostings(postings);
    for (let rank = 0; rank < postings.length; rank++) {
      const start = ranked[rank]! % COST_UNIT;
      const header = readInteger(entries, start);
      const kind = ENTRY_KINDS[header & 0b11]!;
      const itemsEnd = start + 1 + ((header >> 2) & 0b1111);
      const text = entries.slice(itemsEnd, itemsEnd + (header >> 6));
      for (let offset = start + 1; offset < itemsEnd; offset++) {
        this.addItem(readInteger(entries, offset), kind, text);
      }
    }
  }
}
