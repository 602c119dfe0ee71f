import type { Progress } from "@sumizora/core";

import { useFocusedStore } from "@/hooks/useFocusedStore";
import { useUserServices } from "@/hooks/useUserServices";

export function useProgress(): Progress {
  return useFocusedStore(useUserServices().reviewLog.store, (state) => state.progress);
}
