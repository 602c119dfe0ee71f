import type { Account } from "@sumizora/core";
import { useStore } from "zustand";

import { useServices } from "@/hooks/useServices";

/** Returns null when nobody is signed in. The value is already known on the first render. */
export function useAccount(): Account | null {
  return useStore(useServices().auth.store, (state) => state.account);
}
