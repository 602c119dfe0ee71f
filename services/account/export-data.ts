import { z } from "zod";

import type { UserContext } from "@/services/account/user-context";
import type { SyncedServices } from "@/services/account/synced-services";
import { mapCollectionNames } from "@/services/collections/synced-collection";

/** What an export lacks because the server could not be reached. */
export interface ExportOmissions {
  /**
   * Set when the sync failed. Changes from other devices after `since` are missing, and all of them
   * when it is null.
   */
  otherDevices?: { since: string | null };
  /** Synced reviews that this device no longer caches. */
  evictedReviewCount: number;
}

/**
 * Syncs, and returns all of the learner's data. `omissions` is null when nothing is missing.
 * Returns null if the login has ended meanwhile, since the account may have been deleted.
 */
export async function exportData(
  { ports, account, storage }: UserContext,
  { settings, reviewLog, collections, entitlement, sync }: SyncedServices,
) {
  const isSynced = await sync.syncNow();
  const { lastSyncedAt } = sync.store.getState();
  const { reviews, missingCount } = await reviewLog.exportReviews();
  if (!storage.isOpen()) return null;

  const omissions: ExportOmissions = { evictedReviewCount: missingCount };
  if (!isSynced) {
    const since = lastSyncedAt === null ? null : new Date(lastSyncedAt).toISOString();
    omissions.otherDevices = { since };
  }
  const edits = mapCollectionNames((name) => collections[name].listLiveEdits());
  return {
    exportedAt: new Date(ports.clock.now()).toISOString(),
    omissions: omissions.otherDevices || missingCount > 0 ? omissions : null,
    account,
    settings: settings.store.getState(),
    entitlement: entitlement.store.getState().entitlement,
    ...edits,
    stories: edits.stories.map(({ key, ...edit }) => ({ kanjiId: key, ...edit })),
    reviews,
    rejectedReviews: storage.rejected.listKeys().map((id) => storage.rejected.read(id, z.json())),
  };
}
