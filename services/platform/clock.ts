import { getCalendars } from "expo-localization";

import type { Clock } from "@/services/ports";

export const systemClock: Clock = {
  now: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
