import {
  createSky,
  getCatalogueIndex,
  getStarBrightness,
  isLearned,
  type JlptLevel,
  type Sky,
} from "@sumizora/core";
import { useMemo } from "react";

import { useAccess } from "@/hooks/useAccess";
import { useProgress } from "@/hooks/useProgress";

export type SkyFilter = "all" | "learned" | JlptLevel;

/** Returns the signed-in learner's sky. */
export function useSky(filter: SkyFilter = "all"): Sky {
  const { itemStates } = useProgress();
  const { isLocked } = useAccess();
  return useMemo(() => {
    const items = getCatalogueIndex().items.filter((item) => {
      if (filter === "learned") return isLearned(itemStates.get(item.id));
      return filter === "all" || item.jlptLevel === filter;
    });
    return createSky(items, {
      isLocked,
      getBrightness: (item) => getStarBrightness(itemStates.get(item.id)),
    });
  }, [filter, isLocked, itemStates]);
}
