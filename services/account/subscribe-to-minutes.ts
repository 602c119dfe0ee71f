import { MS_PER_MINUTE } from "@sumizora/core";

import type { Dispose, Ports } from "@/services/ports";

/**
 * Calls `listener` as each minute starts, and so at midnight in every time zone. It is also called
 * on return to the foreground, because a suspended app's timers do not run.
 */
export function subscribeToMinutes(
  { clock, subscribeToForeground }: Ports,
  listener: () => void,
): Dispose {
  let cancelTimer = scheduleTick();

  function scheduleTick(): Dispose {
    return clock.startTimer(handleTick, MS_PER_MINUTE - (clock.now() % MS_PER_MINUTE));
  }

  function handleTick() {
    cancelTimer();
    cancelTimer = scheduleTick();
    listener();
  }

  const unsubscribe = subscribeToForeground(handleTick);
  return () => {
    cancelTimer();
    unsubscribe();
  };
}
