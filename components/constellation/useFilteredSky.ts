import { createCompactSky, isLearned, type JlptLevel, type Star } from "@sumizora/core";

import { useSky } from "@/components/sky/useSky";
import { useProgress } from "@/hooks/useProgress";

export type SkyFilter = "all" | "learned" | JlptLevel;

/** The whole sky keeps its bundled layout. Every other filter gets a compact one. */
export function useFilteredSky(filter: SkyFilter, aspectRatio: number) {
  const wholeSky = useSky();
  const { itemStates } = useProgress();
  if (filter === "all") return { wholeSky, sky: wholeSky };

  const isShown = ({ item }: Star) =>
    filter === "learned" ? isLearned(itemStates.get(item.id)) : item.jlptLevel === filter;
  return { wholeSky, sky: createCompactSky(wholeSky.stars.filter(isShown), aspectRatio) };
}
