import type { KanjiSummary } from "@sumizora/core";
import { useState } from "react";

export type Selection = ReturnType<typeof useSelection>;

/** The learner's own ticks override `defaultIds`, and outlast a change of `items`. */
export function useSelection(items: readonly KanjiSummary[], defaultIds?: ReadonlySet<string>) {
  const [overrides, setOverrides] = useState<ReadonlyMap<string, boolean>>(new Map());
  const selectedIds = new Set(
    items.map(({ id }) => id).filter((id) => overrides.get(id) ?? defaultIds?.has(id)),
  );
  const isComplete = selectedIds.size === items.length;
  return {
    items,
    selectedIds,
    isComplete,
    hasOverrides: overrides.size > 0,
    toggleItem: (id: string) => setOverrides(new Map(overrides).set(id, !selectedIds.has(id))),
    toggleAllItems: () => setOverrides(new Map(items.map(({ id }) => [id, !isComplete]))),
    resetSelection: () => setOverrides(new Map()),
  };
}
