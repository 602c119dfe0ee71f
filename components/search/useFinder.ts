import type { Finder } from "@sumizora/core";
import { useFocusEffect } from "expo-router";
import { useStore } from "zustand";

import { finderResource } from "@/services/finder";

/** Loads the search index when the screen is first shown. Returns undefined until it has loaded. */
export function useFinder(): Finder | undefined {
  useFocusEffect(finderResource.requestValue);
  return useStore(finderResource.store, (state) => state.value);
}
