import { use } from "react";

import { VisibilityContext } from "@/providers/VisibilityContext";

/** Returns false inside a prerendered card, which must not speak, animate or handle keys. */
export function useIsVisible(): boolean {
  return use(VisibilityContext);
}
