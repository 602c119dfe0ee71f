import type { KanjiSummary } from "../catalogue/types.ts";
import type { Entitlement } from "../contract/entitlement.ts";
import { MS_PER_DAY, MS_PER_MINUTE } from "../progress/dates.ts";

const CACHE_LIFETIME_MS = 7 * MS_PER_DAY;
const GRACE_PERIOD_MS = 3 * MS_PER_DAY;
/** Automatic time corrections move a clock backwards by less than this. */
const CLOCK_TOLERANCE_MS = 10 * MS_PER_MINUTE;

/** "stale" is a subscription that cannot be trusted until the server confirms it again. */
export type Access = "free" | "subscribed" | "stale";

/** Both timestamps are epoch milliseconds on the device's clock. */
export interface CachedEntitlement {
  entitlement: Entitlement;
  fetchedAt: number;
  /** The highest clock reading since `fetchedAt`. */
  latestSeenAt: number;
}

/**
 * Decides what the learner may use at device time `now`. The device's clock measures only the age
 * of the cache; the grace period is measured from the server's `checkedAt`.
 */
export function getAccess(cache: CachedEntitlement | undefined, now: number): Access {
  if (!cache) return "free";
  const { entitlement, fetchedAt, latestSeenAt } = cache;
  const checkedAt = Date.parse(entitlement.checkedAt);
  if (!isEntitledAt(entitlement, checkedAt)) return "free";

  const cacheAge = Math.max(now, latestSeenAt) - fetchedAt;
  const isClockSetBack = now < latestSeenAt - CLOCK_TOLERANCE_MS;
  if (isClockSetBack || cacheAge >= CACHE_LIFETIME_MS) return "stale";

  return isEntitledAt(entitlement, checkedAt + cacheAge) ? "subscribed" : "free";
}

export function isItemLocked(item: Pick<KanjiSummary, "tier">, access: Access): boolean {
  return item.tier === "paid" && access !== "subscribed";
}

function isEntitledAt({ status, currentPeriodEnd }: Entitlement, serverTime: number): boolean {
  if (status === "active") return true;
  if (status !== "past_due" || currentPeriodEnd === null) return false;
  return serverTime <= Date.parse(currentPeriodEnd) + GRACE_PERIOD_MS;
}
