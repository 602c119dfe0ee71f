import { getCatalogueIndex, getItems } from "@sumizora/core";
import { useEffect } from "react";
import { z } from "zod";

import { useStoredValue } from "@/hooks/useStoredValue";
import { useUserServices } from "@/hooks/useUserServices";

const STORAGE_KEY = "search.recent.v1";
const MAX_RECENT_COUNT = 30;
const recentIdsSchema = z.array(z.string());

/** The kanji whose pages the learner opened on this device, latest first. */
export function useRecentKanji() {
  const [recentIds, setRecentIds] = useStoredValue(STORAGE_KEY, recentIdsSchema);
  const recentKanji = getItems(getCatalogueIndex(), recentIds ?? []).map(({ id }) => ({ id }));
  return { recentKanji, clearRecent: () => setRecentIds([]) };
}

export function useRecordRecentKanji(id: string): void {
  const { storage } = useUserServices();
  useEffect(() => {
    const earlierIds = storage.read(STORAGE_KEY, recentIdsSchema) ?? [];
    storage.write(STORAGE_KEY, [...new Set([id, ...earlierIds])].slice(0, MAX_RECENT_COUNT));
  }, [storage, id]);
}
