import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { subscribeToForeground } from "@/services/platform/foreground";

/** Returns the epoch milliseconds when the screen was last focused or foregrounded. */
export function useVisitTime(): number {
  const [visitTime, setVisitTime] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const updateVisitTime = () => setVisitTime(Date.now());
      updateVisitTime();
      return subscribeToForeground(updateVisitTime);
    }, []),
  );
  return visitTime;
}
