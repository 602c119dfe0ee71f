import type { Finder } from "@sumizora/core";
import { useEffect } from "react";
import { useStore } from "zustand";

import { finderStore, requestFinder } from "@/services/finder";

/** Loads the search index on first use. Returns undefined until it has loaded. */
export function useFinder(): Finder | undefined {
  useEffect(() => requestFinder(), []);
  return useStore(finderStore, (state) => state.finder);
}
