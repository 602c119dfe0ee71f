import { Injectable } from "@nestjs/common";

import { hashKey } from "../hashing.ts";
import { ApiError } from "../http/api-error.ts";
import { addMinutes } from "../time.ts";
import { RateLimitStore } from "./rate-limit.store.ts";
import type { RateLimitRule } from "./rules.ts";

const relativeTimeFormat = new Intl.RelativeTimeFormat("en-GB");

@Injectable()
export class RateLimiter {
  constructor(private readonly store: RateLimitStore) {}

  /** Counts a hit by `subject` against each rule, and throws at the first that is exceeded. */
  async enforceLimits(rules: RateLimitRule[], subject: string): Promise<void> {
    const now = new Date();
    for (const rule of rules) {
      const windowEnd = addMinutes(now, rule.windowMinutes);
      const counter = await this.store.incrementCounter(getKey(rule, subject), now, windowEnd);
      if (counter.hitCount > rule.maxHits) throw createRateLimitError(now, counter.expiresAt);
    }
  }

  resetLimits(rules: RateLimitRule[], subject: string): Promise<void> {
    return this.store.deleteCounters(rules.map((rule) => getKey(rule, subject)));
  }
}

function getKey(rule: RateLimitRule, subject: string): string {
  return hashKey(`${rule.name}:${subject}`);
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
