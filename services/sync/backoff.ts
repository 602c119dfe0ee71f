import { ApiError } from "@/services/api/errors";

const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 300_000;

/**
 * Returns an exponential delay with jitter, which spreads out the retries of devices that failed
 * together. It is never shorter than a delay that the server asked for.
 */
export function getRetryDelay(failureCount: number, error: unknown, random: () => number): number {
  const upperBoundMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  const requestedSeconds = error instanceof ApiError ? (error.body.retryAfterSeconds ?? 0) : 0;
  return requestedSeconds * 1_000 + (upperBoundMs * (1 + random())) / 2;
}
