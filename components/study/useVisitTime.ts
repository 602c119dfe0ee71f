import { MS_PER_MINUTE } from "@sumizora/core";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { subscribeToForeground } from "@/services/platform/foreground";

/** Returns the epoch milliseconds, within a minute, of the last focus or return to the foreground. */
export function useVisitTime(): number {
  const [visitTime, setVisitTime] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      function updateVisitTime(): void {
        if (Math.abs(Date.now() - visitTime) > MS_PER_MINUTE) setVisitTime(Date.now());
      }
      updateVisitTime();
      return subscribeToForeground(updateVisitTime);
    }, [visitTime]),
  );
  return visitTime;
}
