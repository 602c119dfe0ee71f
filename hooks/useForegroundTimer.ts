import { useCallback, useLayoutEffect, useRef } from "react";
import { AppState, type AppStateStatus } from "react-native";

interface TimerState {
  accumulatedMs: number;
  /** Null while the timer is paused. */
  resumedAt: number | null;
}

function getElapsedMs({ accumulatedMs, resumedAt }: TimerState): number {
  return accumulatedMs + (resumedAt === null ? 0 : performance.now() - resumedAt);
}

/** Returns a function that gives the milliseconds in the foreground since `resetKey` changed. */
export function useForegroundTimer(resetKey?: string): () => number {
  const timer = useRef<TimerState>({ accumulatedMs: 0, resumedAt: null });

  // A layout effect, so that the effects of children read the new timer.
  useLayoutEffect(() => {
    function handleStatus(status: AppStateStatus): void {
      timer.current = {
        accumulatedMs: getElapsedMs(timer.current),
        resumedAt: status === "active" ? performance.now() : null,
      };
    }
    timer.current = { accumulatedMs: 0, resumedAt: performance.now() };
    const subscription = AppState.addEventListener("change", handleStatus);
    return () => subscription.remove();
  }, [resetKey]);

  return useCallback(() => getElapsedMs(timer.current), []);
}
