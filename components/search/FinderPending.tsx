import { useStore } from "zustand";

import { DatasetPending } from "@/components/kanji/CataloguePending";
import { finderStore, requestFinder } from "@/services/finder";

/** Shown in place of content while `useFinder` returns undefined. */
export function FinderPending() {
  const hasFailed = useStore(finderStore, (state) => state.hasFailed);
  return <DatasetPending hasFailed={hasFailed} onRetry={requestFinder} />;
}
