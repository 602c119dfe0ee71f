import { ApiError } from "./http/api-error.ts";

/** Returns a function that runs calls serially, and rejects those beyond `maxPendingCount`. */
export function createSerialQueue(maxPendingCount: number) {
  let lastResult: Promise<unknown> = Promise.resolve();
  let pendingCount = 0;

  return async function enqueueCall<Result>(call: () => Promise<Result>): Promise<Result> {
    if (pendingCount >= maxPendingCount) throw new ApiError("unavailable");
    pendingCount++;
    const result = lastResult.then(call, call).finally(() => pendingCount--);
    lastResult = result;
    return result;
  };
}
