import { setImmediate } from "node:timers/promises";

export const START_TIME = Date.parse("2026-03-10T09:00:00Z");

/** Each simulated device has its own clock, whose wall time can jump while its timers do not. */
export function createFakeClock(timeZone = "UTC") {
  const timers = new Set<{ dueAt: number; callback: () => void }>();
  let elapsedMs = 0;
  let wallOffsetMs = START_TIME;

  function findNextTimer(deadline: number) {
    return [...timers]
      .filter(({ dueAt }) => dueAt <= deadline)
      .sort((a, b) => a.dueAt - b.dueAt)[0];
  }

  return {
    now: () => wallOffsetMs + elapsedMs,
    getTimeZone: () => timeZone,

    startTimer(callback: () => void, delayMs: number) {
      const timer = { dueAt: elapsedMs + Math.ceil(delayMs), callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    shiftWallTime(deltaMs: number) {
      wallOffsetMs += deltaMs;
    },

    /** Runs the timers that fall due, and the promise callbacks that follow each of them. */
    async advanceBy(deltaMs: number) {
      const deadline = elapsedMs + deltaMs;
      await setImmediate();
      for (let timer = findNextTimer(deadline); timer; timer = findNextTimer(deadline)) {
        timers.delete(timer);
        elapsedMs = timer.dueAt;
        timer.callback();
        await setImmediate();
      }
      elapsedMs = deadline;
    },
  };
}
