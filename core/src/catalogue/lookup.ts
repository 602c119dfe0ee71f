import type { ItemTable, KanjiSummary } from "./types.ts";

/** Returns the items for `ids`, in that order, skipping ids that the catalogue lacks. */
export function getItems<Item extends KanjiSummary>(
  catalogue: ItemTable<Item>,
  ids: readonly string[],
): Item[] {
  return ids.flatMap((id) => catalogue.itemsById.get(id) ?? []);
}
