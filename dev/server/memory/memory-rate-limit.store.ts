import { Injectable } from "@nestjs/common";
import type {
  CounterKey,
  RateLimitCounter,
  RateLimitStore,
} from "@sumizora/server/rate-limits/rate-limit.store.ts";

import { deleteExpiredRows, deleteRows, MemoryDatabase } from "./memory-database.ts";

/** `ruleHash` covers the subject too, so it is the table's key. */
@Injectable()
export class MemoryRateLimitStore implements RateLimitStore {
  constructor(private readonly database: MemoryDatabase) {}

  async incrementCounter(key: CounterKey, now: Date, expiresAt: Date) {
    const { rateLimits } = this.database.tables;
    const stored = rateLimits.get(key.ruleHash);
    const current = stored && stored.expiresAt > now ? stored : { ...key, hitCount: 0, expiresAt };
    const counter = { ...current, hitCount: current.hitCount + 1 };
    rateLimits.set(key.ruleHash, counter);
    return counter;
  }

  async decrementCounter({ ruleHash, expiresAt }: RateLimitCounter) {
    const { rateLimits } = this.database.tables;
    const stored = rateLimits.get(ruleHash);
    if (stored?.expiresAt.getTime() !== expiresAt.getTime()) return;
    rateLimits.set(ruleHash, { ...stored, hitCount: stored.hitCount - 1 });
  }

  async deleteCounters({ subjectHash, ruleHash }: { subjectHash: string; ruleHash?: string }) {
    const { rateLimits } = this.database.tables;
    if (ruleHash) rateLimits.delete(ruleHash);
    else deleteRows(rateLimits, (counter) => counter.subjectHash === subjectHash);
  }

  async deleteExpired(now: Date) {
    deleteExpiredRows(this.database.tables.rateLimits, now);
  }
}
