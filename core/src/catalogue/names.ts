import type { KanjiSummary } from "./types.ts";

/** Returns the fixed name that other items' stories use for `item`. */
export function getPartName(item: Pick<KanjiSummary, "keyword" | "partName">): string {
  return item.partName ?? item.keyword;
}
