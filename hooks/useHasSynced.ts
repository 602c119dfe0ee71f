import { useStore } from "zustand";

import { useUserServices } from "./useUserServices";

/** False until this device holds the account's data. Before then, anyone looks like a beginner. */
export function useHasSynced(): boolean {
  return useStore(useUserServices().sync.store, (state) => state.hasSynced);
}
