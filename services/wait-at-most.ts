import type { Clock } from "@/services/ports";

/** Settles as `work` does, or resolves to undefined after `timeoutMs`. `work` is not cancelled. */
export function waitAtMost<Result>(clock: Clock, timeoutMs: number, work: Promise<Result>) {
  return new Promise<Result | undefined>((resolve, reject) => {
    const cancelTimer = clock.startTimer(() => resolve(undefined), timeoutMs);
    void work.then(resolve, reject).finally(cancelTimer);
  });
}
