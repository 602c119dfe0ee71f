import type { UserContext } from "@/services/account/user-context";
import {
  createSyncedCollections,
  mapCollectionNames,
} from "@/services/collections/synced-collection";
import { createEntitlementCache } from "@/services/entitlement/entitlement-cache";
import { createReviewLog } from "@/services/reviews/review-log";
import { createUserSettings } from "@/services/settings/user-settings";
import { createSyncScheduler } from "@/services/sync/sync-scheduler";

export type SyncedServices = ReturnType<typeof createSyncedServices>;

/** Creates the services whose data the server holds too, and the scheduler that syncs them. */
export function createSyncedServices(context: UserContext) {
  const settings = createUserSettings(context, (): boolean => sync.store.getState().hasSynced);
  const reviewLog = createReviewLog(context, () => settings.store.getState().timeZone);
  const collections = createSyncedCollections(context);
  const entitlement = createEntitlementCache(context);
  const sync = createSyncScheduler(context.ports, context.storage, {
    reviews: reviewLog.sync,
    settings: settings.sync,
    ...mapCollectionNames((name) => collections[name].sync),
    entitlement: entitlement.refresh,
  });
  return { settings, reviewLog, collections, entitlement, sync };
}
