import type { Finder } from "@sumizora/core";
import { useFocusEffect } from "expo-router";
import { useStore } from "zustand";

import { finderStore, requestFinder } from "@/services/finder";

/** Loads the search index when the screen is first shown. Returns undefined until it has loaded. */
export function useFinder(): Finder | undefined {
  useFocusEffect(requestFinder);
  return useStore(finderStore, (state) => state.finder);
}
