import type { Catalogue } from "../catalogue/types.ts";
import { loadDrawnMatcher } from "./drawn/index.ts";
import { findMatches } from "./find.ts";
import { normalizeText } from "./normalize.ts";
import { selectParts } from "./part-selection.ts";
import { createPartTreeLookup } from "./part-tree.ts";
import { getOwnValue } from "./search-index.ts";
import type { Finder } from "./types.ts";

/** Loads the index that `npm run content` built for `catalogue`. On the web it is a download. */
export async function createFinder(catalogue: Catalogue): Promise<Finder> {
  const [{ default: data }, findDrawn] = await Promise.all([
    import("../../data/search-index.js"),
    loadDrawnMatcher(catalogue),
  ]);
  const index = { ...data, getPartTree: createPartTreeLookup(catalogue.itemsById, data) };
  return {
    find: (query) => findMatches(index, query),
    findDrawn,
    findByParts: (partIds) => selectParts(index, partIds),
    resolveId(text) {
      const itemIndex = getOwnValue(index.itemIndexesByCharacter, normalizeText(text));
      return itemIndex === undefined ? undefined : index.itemIds[itemIndex];
    },
    pickerPartIds: index.pickerPartIds,
  };
}
