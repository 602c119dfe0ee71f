import type { TextReader } from "@sumizora/core";
import { useEffect } from "react";
import { useStore } from "zustand";

import { textReaderResource } from "@/services/finder";

/** Loads the dictionary once `isNeeded`. Returns undefined until it has loaded, or if not needed. */
export function useTextReader(isNeeded: boolean): TextReader | undefined {
  useEffect(() => {
    if (isNeeded) textReaderResource.requestValue();
  }, [isNeeded]);
  return useStore(textReaderResource.store, (state) => (isNeeded ? state.value : undefined));
}
