import type { Catalogue, Kanji } from "@sumizora/core";
import { useEffect } from "react";
import { useStore } from "zustand";

import { catalogueStore, requestCatalogue } from "@/services/catalogue";

/** Returns the full dataset, or undefined until it has loaded. */
export function useCatalogue(): Catalogue | undefined {
  useEffect(() => requestCatalogue(), []);
  return useStore(catalogueStore, (state) => state.catalogue);
}

export function useKanji(id: string): Kanji | undefined {
  return useCatalogue()?.itemsById.get(id);
}
