import type { LocalDate } from "@sumizora/core";
import { useStore } from "zustand";

import { useUserServices } from "@/hooks/useUserServices";

/** Returns the date in the learner's time zone, and re-renders at midnight. */
export function useToday(): LocalDate {
  return useStore(useUserServices().todayStore);
}
