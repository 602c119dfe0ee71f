import type { Progress } from "@sumizora/core";
import { useStore } from "zustand";

import { useUserServices } from "@/hooks/useUserServices";

export function useProgress(): Progress {
  return useStore(useUserServices().reviewLog.store, (state) => state.progress);
}
