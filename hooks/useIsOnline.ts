import { useStore } from "zustand";

import { useServices } from "@/hooks/useServices";

export function useIsOnline(): boolean {
  return useStore(useServices().network, (state) => state.isOnline);
}
