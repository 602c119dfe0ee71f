import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { getAccess, isItemLocked, type CachedEntitlement } from "../../src/access/index.ts";
import { MS_PER_DAY } from "../../src/progress/index.ts";

const CHECKED_AT = Date.parse("2026-03-10T09:00:00Z");

function createCache(status, { periodEndDay = 20, clockOffset = 0 } = {}): CachedEntitlement {
  const currentPeriodEnd = new Date(CHECKED_AT + periodEndDay * MS_PER_DAY).toISOString();
  const checkedAt = new Date(CHECKED_AT).toISOString();
  const fetchedAt = CHECKED_AT + clockOffset;
  return {
    entitlement: { status, plan: "monthly", currentPeriodEnd, checkedAt },
    fetchedAt,
    latestSeenAt: fetchedAt,
  };
}

describe("getAccess", () => {
  test("is free without a cache", () => {
    expect(getAccess(undefined, CHECKED_AT)).toBe("free");
  });

  test.each(["none", "canceled"])("is free for status %s, however old the cache", (status) => {
    expect(getAccess(createCache(status), CHECKED_AT)).toBe("free");
    expect(getAccess(createCache(status), CHECKED_AT + 30 * MS_PER_DAY)).toBe("free");
  });

  test("trusts an active subscription for under seven days", () => {
    const expiry = CHECKED_AT + 7 * MS_PER_DAY;
    expect(getAccess(createCache("active"), expiry - 1)).toBe("subscribed");
    expect(getAccess(createCache("active"), expiry)).toBe("stale");
  });

  test.each([0, -400 * MS_PER_DAY, 400 * MS_PER_DAY])(
    "ends the grace period three days after the period, with the device's clock off by %i ms",
    (clockOffset) => {
      const cache = createCache("past_due", { periodEndDay: -1, clockOffset });
      const graceEnd = cache.fetchedAt + 2 * MS_PER_DAY;
      expect(getAccess(cache, graceEnd)).toBe("subscribed");
      expect(getAccess(cache, graceEnd + 1)).toBe("free");
    },
  );

  test("tolerates a small clock correction", () => {
    expect(getAccess(createCache("active"), CHECKED_AT - 60_000)).toBe("subscribed");
  });

  test("is stale while the clock is set back", () => {
    const cache = { ...createCache("active"), latestSeenAt: CHECKED_AT + 6 * MS_PER_DAY };
    expect(getAccess(cache, CHECKED_AT + MS_PER_DAY)).toBe("stale");
  });

  test("never restores access when the clock is set back", () => {
    const duration = fc.nat(10 * MS_PER_DAY);
    const status = fc.constantFrom("active", "past_due");
    fc.assert(
      fc.property(status, duration, duration, (status, age, rollback) => {
        const latestSeenAt = CHECKED_AT + age;
        const cache = { ...createCache(status, { periodEndDay: -1 }), latestSeenAt };
        fc.pre(getAccess(cache, latestSeenAt) !== "subscribed");
        expect(getAccess(cache, latestSeenAt - rollback)).not.toBe("subscribed");
      }),
      { seed: 10 },
    );
  });
});

test.each([
  ["free", "free", false],
  ["free", "stale", false],
  ["paid", "free", true],
  ["paid", "stale", true],
  ["paid", "subscribed", false],
])("isItemLocked for a %s item with %s access is %s", (tier, access, expected) => {
  expect(isItemLocked({ tier }, access)).toBe(expected);
});
