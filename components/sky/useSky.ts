import { createSky, getCatalogueIndex, getStarBrightness, type Sky } from "@sumizora/core";

import { useAccess } from "@/hooks/useAccess";
import { useProgress } from "@/hooks/useProgress";

/** Returns the signed-in learner's sky. */
export function useSky(): Sky {
  const { itemStates } = useProgress();
  const { isLocked } = useAccess();
  return createSky(getCatalogueIndex().items, {
    isLocked,
    getBrightness: (item) => getStarBrightness(itemStates.get(item.id)),
    getLearnedOn: (item) => itemStates.get(item.id)?.learnedOn,
  });
}
