import { encodeEntry, type Entry } from "../../core/src/search/entries.ts";
import { COST_UNIT } from "../../core/src/search/term-table.ts";
import { groupByKeys } from "../content/group-by.ts";

/** Numbers are worked out from the query, not looked up. */
const USABLE_KEY = /^\D/;

/** One way to type `entry`. */
export interface Term {
  key: string;
  cost: number;
  entry: Entry;
}

/**
 * Returns the cheapest of `terms`, skipping any that adds no item to those already matched, unless
 * `isKept` accepts its entry.
 */
export function selectBestTerms(
  terms: readonly Term[],
  limit: number,
  matchedTerms: readonly Term[] = [],
  isKept?: (entry: Entry) => boolean,
): Term[] {
  const matchedIndexes = new Set(matchedTerms.flatMap((term) => term.entry.itemIndexes));
  const selected = new Map<Entry, Term>();
  for (const term of terms.toSorted((a, b) => a.cost - b.cost)) {
    if (selected.size === limit) break;
    const { entry } = term;
    const addsItem = entry.itemIndexes.some((itemIndex) => !matchedIndexes.has(itemIndex));
    if (selected.has(entry) || !(addsItem || isKept?.(entry))) continue;
    for (const itemIndex of entry.itemIndexes) matchedIndexes.add(itemIndex);
    selected.set(entry, term);
  }
  return [...selected.values()];
}

/** A word has a row of its own, so it is kept even when its kanji are matched already. */
export function selectBestTermsPerKey(terms: readonly Term[], limit = Infinity): Term[] {
  const termsByKey = groupByKeys(terms, (term) => (USABLE_KEY.test(term.key) ? [term.key] : []));
  return [...termsByKey.values()].flatMap((group) =>
    selectBestTerms(group, limit, [], (entry) => entry.kind === "word"),
  );
}

/** Returns the entries of `terms` as one string, and the offset of each. */
export function encodeEntries(terms: readonly Term[]) {
  const entryOffsets = new Map<Entry, number>();
  let entries = "";
  for (const entry of new Set(terms.map((term) => term.entry))) {
    entryOffsets.set(entry, entries.length);
    entries += encodeEntry(entry);
  }
  if (entries.length > COST_UNIT) {
    throw new RangeError(`entries has ${entries.length} units; a posting can address ${COST_UNIT}`);
  }
  return { entries, entryOffsets };
}
