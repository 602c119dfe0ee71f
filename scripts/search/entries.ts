import { packIntegers } from "../../core/src/search/packed-integers.ts";
import { ENTRY_KINDS } from "../../core/src/search/search-index.ts";
import { COST_UNIT } from "../../core/src/search/term-table.ts";
import { groupByKeys } from "../content/group-by.ts";

/** Something that a learner may know about one or more items. */
export interface Entry {
  kind: (typeof ENTRY_KINDS)[number];
  text: string;
  itemIndexes: number[];
}

/** One way to type `entry`. */
export interface Term {
  key: string;
  cost: number;
  entry: Entry;
}

/** Returns the cheapest of `terms`, skipping any that adds no item to those already matched. */
export function selectBestTerms(
  terms: readonly Term[],
  limit: number,
  matchedTerms: readonly Term[] = [],
): Term[] {
  const matchedIndexes = new Set(matchedTerms.flatMap((term) => term.entry.itemIndexes));
  const selected: Term[] = [];
  for (const term of terms.toSorted((a, b) => a.cost - b.cost)) {
    if (selected.length === limit) break;
    const { itemIndexes } = term.entry;
    if (itemIndexes.every((itemIndex) => matchedIndexes.has(itemIndex))) continue;
    for (const itemIndex of itemIndexes) matchedIndexes.add(itemIndex);
    selected.push(term);
  }
  return selected;
}

export function selectBestTermsPerKey(terms: readonly Term[], limit = Infinity): Term[] {
  const termsByKey = groupByKeys(terms, (term) => (term.key === "" ? [] : [term.key]));
  return [...termsByKey.values()].flatMap((group) => selectBestTerms(group, limit));
}

function formatEntry({ kind, itemIndexes, text }: Entry): string {
  if (itemIndexes.length > 0b1111)
    throw new RangeError(`"${text}" has more than 15 distinct kanji`);
  const header = ENTRY_KINDS.indexOf(kind) | (itemIndexes.length << 2) | (text.length << 6);
  return packIntegers([header, ...itemIndexes]) + text;
}

/** Returns the entries of `terms` as one string, and the offset of each. */
export function formatEntries(terms: readonly Term[]) {
  const entryOffsets = new Map<Entry, number>();
  let entries = "";
  for (const entry of new Set(terms.map((term) => term.entry))) {
    entryOffsets.set(entry, entries.length);
    entries += formatEntry(entry);
  }
  if (entries.length > COST_UNIT) {
    throw new RangeError(`entries has ${entries.length} units; a posting can address ${COST_UNIT}`);
  }
  return { entries, entryOffsets };
}
