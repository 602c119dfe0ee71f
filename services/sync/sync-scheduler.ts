import type { CollectionName } from "@sumizora/core";
import { createStore } from "zustand/vanilla";

import type { Dispose, Ports } from "@/services/ports";
import type { UserStorage } from "@/services/storage/device-storage";
import { getRetryDelay } from "@/services/sync/backoff";

/** Groups a burst of changes, and keeps the sync out of the transition to the next card. */
const DEBOUNCE_MS = 800;
/** Evicted with the checkpoint. It marks an account as synced even if it has no reviews. */
const LAST_SYNCED_KEY = "last-synced-at";
const FAILURE_MESSAGE = "Couldn’t sync. Your progress is safe on this device, and we’ll try again.";

type SyncStatus = "synced" | "syncing" | "offline" | "failed";
export type SyncTaskName = "reviews" | "settings" | "entitlement" | CollectionName;

interface SyncState {
  status: SyncStatus;
  /** False until this device holds the account's progress. */
  hasSynced: boolean;
  /** Since the last success. */
  failureCount: number;
}

/** Decides when the sync tasks run. A task stays pending until it succeeds. */
export function createSyncScheduler(
  { clock, network, random, showToast, crashReporter, subscribeToForeground }: Ports,
  storage: UserStorage,
  tasks: Record<SyncTaskName, () => Promise<void>>,
) {
  const store = createStore<SyncState>(() => ({
    status: "syncing",
    hasSynced: storage.checkpoint.listKeys().length > 0,
    failureCount: 0,
  }));
  const pendingTasks = new Set<() => Promise<void>>();
  let lastRun = Promise.resolve();
  let cancelTimer: Dispose | undefined;
  let isDisposed = false;

  /** Runs never overlap: each starts after the one before it. */
  function enqueueRun(): Promise<void> {
    cancelTimer?.();
    lastRun = lastRun.then(runPendingTasks);
    return lastRun;
  }

  function scheduleRun(delayMs: number) {
    cancelTimer?.();
    cancelTimer = clock.startTimer(enqueueRun, delayMs);
  }

  async function runPendingTasks() {
    if (isDisposed || pendingTasks.size === 0) return;
    if (!network.getState().isOnline) return store.setState({ status: "offline" });

    store.setState({ status: "syncing" });
    const errors: unknown[] = [];
    const runs = [...pendingTasks].map((task) => {
      pendingTasks.delete(task);
      return task().catch((error: unknown) => {
        pendingTasks.add(task);
        errors.push(error);
      });
    });
    await Promise.all(runs);

    if (isDisposed) return;
    if (!network.getState().isOnline) store.setState({ status: "offline" });
    else if (errors.length > 0) handleFailure(errors[0]);
    else handleSuccess();
  }

  function handleSuccess() {
    storage.checkpoint.write(LAST_SYNCED_KEY, clock.now());
    store.setState({ status: "synced", hasSynced: true, failureCount: 0 });
    if (pendingTasks.size > 0) scheduleRun(DEBOUNCE_MS);
  }

  function handleFailure(error: unknown) {
    const failureCount = store.getState().failureCount + 1;
    if (failureCount === 1) {
      showToast({ message: FAILURE_MESSAGE });
      crashReporter.reportError(error);
    }
    store.setState({ status: "failed", failureCount });
    scheduleRun(getRetryDelay(failureCount, error, random));
  }

  /**
   * Schedules one task. Unless the status is "synced", the task waits for the current run, the retry
   * or the reconnect: a run queued behind a failing one would bypass the backoff.
   */
  function requestSync(taskName: SyncTaskName) {
    pendingTasks.add(tasks[taskName]);
    if (store.getState().status === "synced") scheduleRun(DEBOUNCE_MS);
  }

  function markAllTasksPending() {
    Object.values(tasks).forEach((task) => pendingTasks.add(task));
  }

  function syncAfter(delayMs: number) {
    markAllTasksPending();
    scheduleRun(delayMs);
  }

  /** Runs every task without delay. Never rejects: the outcome is in `store`. */
  function syncNow(): Promise<void> {
    markAllTasksPending();
    return enqueueRun();
  }

  const subscriptions = [
    subscribeToForeground(syncNow),
    network.subscribe(({ isOnline }, previous) => {
      if (!isOnline) store.setState({ status: "offline" });
      else if (!previous.isOnline) void syncNow();
    }),
  ];

  function dispose() {
    isDisposed = true;
    cancelTimer?.();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return { store, requestSync, syncAfter, syncNow, dispose };
}
