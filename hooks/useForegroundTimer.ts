import { useEffect, useRef } from "react";
import { AppState, type AppStateStatus } from "react-native";

interface TimerState {
  accumulatedMs: number;
  /** Null while the timer is paused. */
  resumedAt: number | null;
}

function getElapsedMs({ accumulatedMs, resumedAt }: TimerState): number {
  return accumulatedMs + (resumedAt === null ? 0 : performance.now() - resumedAt);
}

/** Returns a function that gives the milliseconds in the foreground since the caller mounted. */
export function useForegroundTimer(): () => number {
  const timer = useRef<TimerState>({ accumulatedMs: 0, resumedAt: null });

  useEffect(() => {
    function handleStatus(status: AppStateStatus): void {
      timer.current = {
        accumulatedMs: getElapsedMs(timer.current),
        resumedAt: status === "active" ? performance.now() : null,
      };
    }
    timer.current = { accumulatedMs: 0, resumedAt: performance.now() };
    const subscription = AppState.addEventListener("change", handleStatus);
    return () => subscription.remove();
  }, []);

  return () => getElapsedMs(timer.current);
}
