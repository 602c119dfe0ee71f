export interface CounterKey {
  subjectHash: string;
  ruleHash: string;
}

export interface RateLimitCounter extends CounterKey {
  hitCount: number;
  expiresAt: Date;
}

export abstract class RateLimitStore {
  /** Atomically counts a hit. A missing or expired counter restarts, and lasts to `expiresAt`. */
  abstract incrementCounter(key: CounterKey, now: Date, expiresAt: Date): Promise<RateLimitCounter>;

  /** Takes one hit off `counter`, unless it has restarted since. */
  abstract decrementCounter(counter: RateLimitCounter): Promise<void>;

  /** Without `ruleHash`, deletes every counter of the subject. */
  abstract deleteCounters(key: { subjectHash: string; ruleHash?: string }): Promise<void>;

  abstract deleteExpired(now: Date): Promise<void>;
}
