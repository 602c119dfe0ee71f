import { entitlementSchema, getAccess, type CachedEntitlement } from "@sumizora/core";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

import type { UserContext } from "@/services/account/user-context";

const ENTITLEMENT_KEY = "entitlement";

const cacheSchema = z.object({
  entitlement: entitlementSchema,
  fetchedAt: z.number(),
  latestSeenAt: z.number(),
}) satisfies z.ZodType<CachedEntitlement>;

export function createEntitlementCache({ ports: { clock }, api, storage }: UserContext) {
  let cache = readCache();
  let lastRequestNumber = 0;
  let lastAppliedNumber = 0;
  const store = createStore(computeState);

  function readCache() {
    return storage.account.read(ENTITLEMENT_KEY, cacheSchema);
  }

  function computeState() {
    return { access: getAccess(cache, clock.now()), entitlement: cache?.entitlement ?? null };
  }

  function saveCache(nextCache: CachedEntitlement) {
    cache = nextCache;
    storage.account.write(ENTITLEMENT_KEY, cache);
    store.setState(computeState());
  }

  /** Rejects, and keeps the cache, when the request fails. */
  async function refresh() {
    const requestNumber = ++lastRequestNumber;
    const entitlement = await api.fetchEntitlement();
    // A slow response from before a purchase must not replace the response from after it.
    if (requestNumber < lastAppliedNumber) return;
    lastAppliedNumber = requestNumber;
    saveCache({ entitlement, fetchedAt: clock.now(), latestSeenAt: clock.now() });
  }

  /** Records the time, so that a clock that is later set back can be detected. */
  function observeClock() {
    if (cache) saveCache({ ...cache, latestSeenAt: Math.max(cache.latestSeenAt, clock.now()) });
  }

  function reload() {
    cache = readCache() ?? cache;
    store.setState(computeState());
  }

  observeClock();
  return { store, refresh, observeClock, reload };
}
