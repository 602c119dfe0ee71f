import { getCatalogueIndex, getItems } from "@sumizora/core";
import { useEffect, useMemo } from "react";
import { z } from "zod";

import { useIsVisible } from "./useIsVisible";
import { useStoredValue } from "./useStoredValue";
import { useUserStorage } from "./useUserStorage";

const STORAGE_KEY = "search.recent.v1";
const MAX_RECENT_COUNT = 30;
const recentIdsSchema = z.array(z.string());

/** The kanji whose pages the learner opened on this device, latest first. */
export function useRecentKanji() {
  const [recentIds, setRecentIds] = useStoredValue(STORAGE_KEY, recentIdsSchema);
  const recentKanji = useMemo(
    () => getItems(getCatalogueIndex(), recentIds ?? []).map(({ id }) => ({ id })),
    [recentIds],
  );
  return { recentKanji, clearRecent: () => setRecentIds([]) };
}

export function useRecordRecentKanji(id: string): void {
  const storage = useUserStorage();
  const isVisible = useIsVisible();
  useEffect(() => {
    if (!isVisible) return;
    // The write renders Search again, which must not delay the page's first frame.
    setTimeout(() => {
      const earlierIds = storage.read(STORAGE_KEY, recentIdsSchema) ?? [];
      storage.write(STORAGE_KEY, [...new Set([id, ...earlierIds])].slice(0, MAX_RECENT_COUNT));
    });
  }, [storage, id, isVisible]);
}
