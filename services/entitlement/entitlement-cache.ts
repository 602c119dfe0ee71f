import {
  entitlementSchema,
  getAccess,
  MS_PER_MINUTE,
  type Access,
  type CachedEntitlement,
} from "@sumizora/core";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

import type { UserContext } from "@/services/account/user-context";
import type { Billing } from "@/services/billing";
import { waitAtMost } from "@/services/wait-at-most";

const ENTITLEMENT_KEY = "entitlement";
const PAID_AT_KEY = "paid-at";
/** After this, a payment that the server has not confirmed no longer blocks another. */
const PAYMENT_TIMEOUT_MS = 60 * MS_PER_MINUTE;
/** The longest that a learner waits for the entitlement. Its request may still finish later. */
const MAX_WAIT_MS = 3_000;

const cacheSchema = z.object({
  entitlement: entitlementSchema,
  fetchedAt: z.number(),
  latestSeenAt: z.number(),
}) satisfies z.ZodType<CachedEntitlement>;

export function createEntitlementCache({
  ports: { clock },
  api,
  storage,
  requestSync,
}: UserContext) {
  let cache = readCache();
  let lastRequestNumber = 0;
  let lastAppliedNumber = 0;
  const store = createStore(() => ({ ...computeState(), isRevalidating: false }));

  function readCache() {
    return storage.account.read(ENTITLEMENT_KEY, cacheSchema);
  }

  function computeState() {
    const access = getAccess(cache, clock.now());
    const paidAt = storage.account.read(PAID_AT_KEY, z.number()) ?? -Infinity;
    const isPaymentPending =
      access !== "subscribed" && Math.abs(clock.now() - paidAt) < PAYMENT_TIMEOUT_MS;
    return { access, isPaymentPending, entitlement: cache?.entitlement ?? null };
  }

  function saveCache(nextCache: CachedEntitlement) {
    cache = nextCache;
    storage.account.write(ENTITLEMENT_KEY, cache);
    store.setState(computeState());
  }

  /** A session waits while `isRevalidating`, since it would leave out a subscriber's kanji. */
  function startRevalidation() {
    store.setState({ isRevalidating: true });
    clock.startTimer(endRevalidation, MAX_WAIT_MS);
  }

  function endRevalidation() {
    store.setState({ isRevalidating: false });
  }

  /** Rejects, and keeps the cache, when the request fails. */
  function refresh() {
    return fetchEntitlement().finally(endRevalidation);
  }

  async function fetchEntitlement() {
    const requestNumber = ++lastRequestNumber;
    const entitlement = await api.fetchEntitlement();
    // A slow response from before a purchase must not replace the response from after it.
    if (requestNumber < lastAppliedNumber) return;
    lastAppliedNumber = requestNumber;
    saveCache({ entitlement, fetchedAt: clock.now(), latestSeenAt: clock.now() });
    if (store.getState().access === "subscribed") storage.account.remove(PAID_AT_KEY);
  }

  /** Asks the vendor, then the server. Resolves to undefined if the server does not answer in time. */
  function checkAccess(billing?: Pick<Billing, "refreshEntitlement">): Promise<Access | undefined> {
    const access = Promise.allSettled([billing?.refreshEntitlement()])
      .then(refresh)
      .then(() => store.getState().access)
      .catch(() => void requestSync("entitlement"));
    return waitAtMost(clock, MAX_WAIT_MS, access);
  }

  /** Records the time, so that a clock that is later set back can be detected. */
  function observeClock() {
    if (cache) saveCache({ ...cache, latestSeenAt: Math.max(cache.latestSeenAt, clock.now()) });
  }

  /** Records the vendor's report of a payment. Only the server's entitlement grants access. */
  function recordPayment() {
    storage.account.write(PAID_AT_KEY, clock.now());
    store.setState(computeState());
  }

  observeClock();
  if (store.getState().access === "stale") startRevalidation();
  store.subscribe(({ access }, previous) => {
    if (access === "stale" && previous.access !== "stale") startRevalidation();
  });
  return { store, refresh, checkAccess, observeClock, recordPayment };
}
