import type { Entry } from "../../core/src/search/entries.ts";
import { packWideIntegers } from "../../core/src/search/packed-integers.ts";
import {
  COMPLETION_FLAG,
  COST_UNIT,
  KEY_TERMINATOR,
  LINE_SEPARATOR,
  type TermTable,
} from "../../core/src/search/term-table.ts";
import { groupByKeys } from "../content/group-by.ts";
import { selectBestTerms, type Term } from "./entries.ts";

/** Bounds the work of a query, and keeps "k" from listing half the dictionary. */
const MAX_COMPLETION_COUNT = 12;
/** A key that finds an item is probably finished: it gets a few completions, if nearly as cheap. */
const MAX_EXTRA_COMPLETION_COUNT = 3;
const MAX_EXTRA_COMPLETION_COST = 40;

function selectCompletions(longerTerms: readonly Term[], ownTerms: readonly Term[]): Term[] {
  const hasOwnItem = ownTerms.some((term) => term.entry.itemIndexes.length > 0);
  if (!hasOwnItem) return selectBestTerms(longerTerms, MAX_COMPLETION_COUNT);
  const maxCost = Math.min(...ownTerms.map((term) => term.cost)) + MAX_EXTRA_COMPLETION_COST;
  const candidates = longerTerms.filter((term) => term.cost <= maxCost);
  return selectBestTerms(candidates, MAX_EXTRA_COMPLETION_COUNT, ownTerms);
}

/** Without `key` itself. */
function listPrefixes(key: string): string[] {
  return Array.from({ length: key.length - 1 }, (_, index) => key.slice(0, index + 1));
}

export function buildTermTable(
  terms: readonly Term[],
  entryOffsets: ReadonlyMap<Entry, number>,
  bucketKeyLength: number,
): TermTable {
  const termsByKey = groupByKeys(terms, (term) => [term.key]);
  const completionsByPrefix = groupByKeys(terms, (term) => listPrefixes(term.key));

  function createPosting({ cost, entry }: Term): number {
    return Math.round(cost) * COST_UNIT + entryOffsets.get(entry)!;
  }

  function formatLine(prefix: string): string {
    const ownTerms = termsByKey.get(prefix) ?? [];
    const longerTerms = completionsByPrefix.get(prefix) ?? [];
    const completions = selectCompletions(longerTerms, ownTerms);
    const postings = [
      ...ownTerms.map(createPosting),
      ...completions.map((term) => createPosting(term) + COMPLETION_FLAG),
    ];
    const packedPostings = packWideIntegers(postings.sort((a, b) => a - b));
    return LINE_SEPARATOR + prefix.slice(bucketKeyLength) + KEY_TERMINATOR + packedPostings;
  }

  // Any other prefix needs no line: a query scans the few keys that start with it.
  const commonPrefixes = [...completionsByPrefix]
    .filter(
      ([prefix, { length }]) => prefix.length < bucketKeyLength || length > MAX_COMPLETION_COUNT,
    )
    .map(([prefix]) => prefix);
  const buckets = groupByKeys(
    [...new Set([...termsByKey.keys(), ...commonPrefixes])].sort(),
    (prefix) => [prefix.slice(0, bucketKeyLength)],
  );
  const formattedBuckets = [...buckets].map(([bucketKey, prefixes]) => {
    const lines = prefixes.map(formatLine);
    return [bucketKey, lines.join("") + LINE_SEPARATOR];
  });
  return { bucketKeyLength, buckets: Object.fromEntries(formattedBuckets) };
}
