import { getCatalogueIndex, getItems } from "@sumizora/core";
import { useMemo } from "react";
import { z } from "zod";

import { useStoredValue } from "./useStoredValue";

const MAX_RECENT_COUNT = 30;
const recentIdsSchema = z.array(z.string());

/** The kanji whose pages the learner opened on this device, latest first. */
export function useRecentKanji() {
  const [recentIds, setRecentIds] = useStoredValue("search.recent.v1", recentIdsSchema);
  return {
    recentItems: useMemo(() => getItems(getCatalogueIndex(), recentIds ?? []), [recentIds]),
    addRecent: (id: string) =>
      setRecentIds([...new Set([id, ...(recentIds ?? [])])].slice(0, MAX_RECENT_COUNT)),
    clearRecent: () => setRecentIds([]),
  };
}
