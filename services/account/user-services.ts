import { getLocalDate, type Account } from "@sumizora/core";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

import { subscribeToMinutes } from "@/services/account/subscribe-to-minutes";
import type { UserContext } from "@/services/account/user-context";
import type { SendRequest } from "@/services/api/http-client";
import { createUserApi } from "@/services/api/user-api";
import {
  createSyncedCollections,
  mapCollectionNames,
} from "@/services/collections/synced-collection";
import { createEntitlementCache } from "@/services/entitlement/entitlement-cache";
import type { Ports } from "@/services/ports";
import { createReviewLog } from "@/services/reviews/review-log";
import { createUserSettings } from "@/services/settings/user-settings";
import type { UserStorage } from "@/services/storage/device-storage";
import { createOwnStories } from "@/services/stories/own-stories";
import { createSyncScheduler } from "@/services/sync/sync-scheduler";

export type UserServices = ReturnType<typeof createUserServices>;

interface UserServicesOptions {
  ports: Ports;
  account: Account;
  storage: UserStorage;
  /** Bound to this account's token, so that no other account can upload its data. */
  sendRequest: SendRequest;
}

/** Creates everything that lives from one sign-in to the next sign-out. */
export function createUserServices({ ports, account, storage, sendRequest }: UserServicesOptions) {
  const context: UserContext = {
    ports,
    storage,
    api: createUserApi(sendRequest),
    requestSync: (taskName) => sync.requestSync(taskName),
  };
  const settings = createUserSettings(context);
  const getTimeZone = () => settings.store.getState().timeZone;
  const reviewLog = createReviewLog(context, getTimeZone);
  const collections = createSyncedCollections(context);
  const entitlement = createEntitlementCache(context);
  const sync = createSyncScheduler(ports, storage, {
    reviews: reviewLog.sync,
    settings: settings.sync,
    ...mapCollectionNames((name) => collections[name].sync),
    entitlement: entitlement.refresh,
  });

  const getToday = () => getLocalDate(ports.clock.now(), getTimeZone());
  const todayStore = createStore(getToday);
  settings.store.subscribe(() => todayStore.setState(getToday()));
  const unsubscribeFromMinutes = subscribeToMinutes(ports, () => {
    todayStore.setState(getToday());
    entitlement.observeClock();
    const { access, isPaymentPending } = entitlement.store.getState();
    if (access === "stale" || isPaymentPending) sync.requestSync("entitlement");
  });

  /** Rejects when part of the review log must be downloaded and the request fails. */
  async function exportData() {
    return {
      exportedAt: new Date(ports.clock.now()).toISOString(),
      account,
      settings: settings.store.getState(),
      entitlement: entitlement.store.getState().entitlement,
      ...mapCollectionNames((name) => collections[name].listLiveEdits()),
      stories: collections.stories
        .listLiveEdits()
        .map(({ key, ...edit }) => ({ kanjiId: key, ...edit })),
      reviews: await reviewLog.loadAllReviews(),
      rejectedReviews: storage.rejected.listKeys().map((id) => storage.rejected.read(id, z.json())),
    };
  }

  /** Reads what another tab has written. */
  function reload() {
    const { unsentCount } = reviewLog.store.getState();
    [settings, reviewLog, entitlement].forEach((service) => service.reload());
    storage.screens.notifyListeners();
    // The tab that queued a review may close before it uploads it.
    if (reviewLog.store.getState().unsentCount > unsentCount) sync.requestSync("reviews");
  }

  function dispose() {
    sync.dispose();
    unsubscribeFromMinutes();
  }

  return {
    account,
    storage: storage.screens,
    settings,
    reviewLog,
    collections,
    stories: createOwnStories(collections.stories),
    entitlement,
    sync,
    todayStore,
    sendRequest,
    exportData,
    reload,
    dispose,
  };
}
