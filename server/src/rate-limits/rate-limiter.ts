import { Injectable } from "@nestjs/common";

import { hashKey } from "../hashing.ts";
import { ApiError } from "../http/api-error.ts";
import { addMinutes } from "../time.ts";
import { type CounterKey, type RateLimitCounter, RateLimitStore } from "./rate-limit.store.ts";

const relativeTimeFormat = new Intl.RelativeTimeFormat("en-GB");

/** Allows `subject` `maxHits` hits of `rule`, in a fixed window that starts at its first hit. */
export interface RateLimit {
  subject: string;
  rule: string;
  maxHits: number;
  windowMinutes: number;
}

@Injectable()
export class RateLimiter {
  constructor(private readonly store: RateLimitStore) {}

  /**
   * Runs `action` unless one of `limits` is exceeded. The hit is counted first, so that parallel
   * calls cannot exceed a limit. It is refunded after a refusal, an error, or a result for which
   * `shouldCount` is false.
   */
  async runLimited<Result>(
    limits: RateLimit[],
    action: () => Promise<Result>,
    shouldCount: (result: Result) => boolean = () => true,
  ): Promise<Result> {
    const now = new Date();
    const counters: RateLimitCounter[] = [];
    let isCounted = false;
    try {
      for (const limit of limits) {
        const windowEnd = addMinutes(now, limit.windowMinutes);
        const counter = await this.store.incrementCounter(getKey(limit), now, windowEnd);
        counters.push(counter);
        if (counter.hitCount > limit.maxHits) throw createRateLimitError(now, counter.expiresAt);
      }
      const result = await action();
      isCounted = shouldCount(result);
      return result;
    } finally {
      if (!isCounted) for (const counter of counters) await this.store.decrementCounter(counter);
    }
  }

  async resetLimits(limits: RateLimit[]): Promise<void> {
    for (const limit of limits) await this.store.deleteCounters(getKey(limit));
  }

  resetSubject(subject: string): Promise<void> {
    return this.store.deleteCounters({ subjectHash: hashKey(subject) });
  }
}

function getKey({ subject, rule }: RateLimit): CounterKey {
  return { subjectHash: hashKey(subject), ruleHash: hashKey(`${subject} ${rule}`) };
}

export function createRateLimitError(now: Date, retryAt: Date): ApiError {
  const retryAfterSeconds = Math.ceil((retryAt.getTime() - now.getTime()) / 1_000);
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const delay =
    minutes <= 60
      ? relativeTimeFormat.format(minutes, "minute")
      : relativeTimeFormat.format(Math.ceil(minutes / 60), "hour");
  const message = `Too many tries. Please try again ${delay}.`;
  return new ApiError("rate_limited", { message, retryAfterSeconds });
}
