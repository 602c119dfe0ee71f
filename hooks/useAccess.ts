import { isItemLocked, type KanjiSummary } from "@sumizora/core";
import { useStore } from "zustand";

import { useUserServices } from "@/hooks/useUserServices";

export function useAccess() {
  const { store } = useUserServices().entitlement;
  const access = useStore(store, (state) => state.access);
  const entitlement = useStore(store, (state) => state.entitlement);
  const isLocked = (item: Pick<KanjiSummary, "tier">) => isItemLocked(item, access);
  return { access, entitlement, isLocked };
}
