import { Injectable } from "@nestjs/common";
import type { RateLimitStore } from "@sumizora/server/rate-limits/rate-limit.store.ts";

import { deleteExpiredRows, MemoryDatabase } from "./memory-database.ts";

@Injectable()
export class MemoryRateLimitStore implements RateLimitStore {
  constructor(private readonly database: MemoryDatabase) {}

  async incrementCounter(key: string, now: Date, expiresAt: Date) {
    const { rateLimits } = this.database.tables;
    const stored = rateLimits.get(key);
    const current = stored && stored.expiresAt > now ? stored : { hitCount: 0, expiresAt };
    const counter = { ...current, hitCount: current.hitCount + 1 };
    rateLimits.set(key, counter);
    return counter;
  }

  async deleteCounters(keys: string[]) {
    for (const key of keys) this.database.tables.rateLimits.delete(key);
  }

  async deleteExpired(now: Date) {
    deleteExpiredRows(this.database.tables.rateLimits, now);
  }
}
