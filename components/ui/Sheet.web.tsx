import { useIsFocused } from "expo-router";

import { navigateBack } from "@/services/navigation";

import { Dialog } from "./Dialog";
import type { SheetProps } from "./Sheet";

/** A browser has no form sheet, so the route is transparent and draws a dialog over its opener. */
export function Sheet(props: SheetProps) {
  return useIsFocused() && <Dialog {...props} onClose={navigateBack} />;
}
