import type { Catalogue, Kanji } from "@sumizora/core";
import { useEffect } from "react";
import { useStore } from "zustand";

import { catalogueResource } from "@/services/catalogue";

/** Returns the full dataset, or undefined until it has loaded. */
export function useCatalogue(): Catalogue | undefined {
  useEffect(() => catalogueResource.requestValue(), []);
  return useStore(catalogueResource.store, (state) => state.value);
}

export function useKanji(id: string): Kanji | undefined {
  return useCatalogue()?.itemsById.get(id);
}
