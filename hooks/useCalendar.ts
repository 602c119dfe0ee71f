import { buildCalendar, type Calendar } from "@sumizora/core";

import { useFocusedStore } from "./useFocusedStore";
import { useProgress } from "./useProgress";
import { useSettings } from "./useSettings";
import { useUserServices } from "./useUserServices";

/** Returns the epoch milliseconds, to within a minute. */
export function useNow(): number {
  return useFocusedStore(useUserServices().minuteStore, (now) => now);
}

export function useCalendar(): Calendar {
  const { days } = useProgress();
  const { timeZone } = useSettings().settings;
  return buildCalendar(days, { now: useNow(), timeZone });
}
