export interface RateLimitCounter {
  hitCount: number;
  expiresAt: Date;
}

export abstract class RateLimitStore {
  /** Atomically counts a hit. A missing or expired counter restarts, and lasts to `expiresAt`. */
  abstract incrementCounter(key: string, now: Date, expiresAt: Date): Promise<RateLimitCounter>;

  abstract deleteCounters(keys: string[]): Promise<void>;

  abstract deleteExpired(now: Date): Promise<void>;
}
