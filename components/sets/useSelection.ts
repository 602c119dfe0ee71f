import type { KanjiSummary } from "@sumizora/core";
import { z } from "zod";

import { useDraft } from "@/hooks/useDraft";

const overridesSchema = z.record(z.string(), z.boolean());

export type Selection = ReturnType<typeof useSelection>;

/** The learner's own ticks override `defaultIds`, and outlast a change of `items`. */
export function useSelection(
  draftName: string,
  items: readonly KanjiSummary[],
  defaultIds?: ReadonlySet<string>,
) {
  const [overrides, setOverrides] = useDraft(draftName, overridesSchema, {});
  const ids = items.map(({ id }) => id);
  const selectedIds = new Set(ids.filter((id) => overrides[id] ?? defaultIds?.has(id)));
  const isComplete = selectedIds.size === items.length;
  return {
    items,
    selectedIds,
    isComplete,
    hasOverrides: Object.keys(overrides).length > 0,
    toggleItem: (id: string) => setOverrides({ ...overrides, [id]: !selectedIds.has(id) }),
    toggleAllItems: () => setOverrides(Object.fromEntries(ids.map((id) => [id, !isComplete]))),
    resetSelection: () => setOverrides({}),
  };
}
