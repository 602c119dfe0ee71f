import { useEffect, useState } from "react";

import { subscribeToMinutes } from "@/services/account/subscribe-to-minutes";
import { systemClock } from "@/services/platform/clock";
import { subscribeToForeground } from "@/services/platform/foreground";

/** Returns epoch milliseconds, and re-renders as each minute starts. */
export function useCurrentMinute(): number {
  const [now, setNow] = useState(systemClock.now);
  useEffect(() => {
    const updateTime = () => setNow(systemClock.now());
    return subscribeToMinutes({ clock: systemClock, subscribeToForeground }, updateTime);
  }, []);
  return now;
}
