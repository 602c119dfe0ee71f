import { MS_PER_MINUTE, type CollectionName } from "@sumizora/core";
import { createStore } from "zustand/vanilla";

import { ConnectionError } from "@/services/api/errors";
import type { Dispose, Ports } from "@/services/ports";
import type { UserStorage } from "@/services/storage/device-storage";
import { getRetryDelay } from "@/services/sync/backoff";
import { readLastSyncTime, writeLastSyncTime } from "@/services/sync/last-sync-time";

/** Groups a burst of changes, and keeps the sync out of the transition to the next card. */
const DEBOUNCE_MS = 800;
/** How often an app in the foreground fetches the changes of other devices. */
export const SYNC_INTERVAL_MS = 2 * MS_PER_MINUTE;

const FAILURE_MESSAGE = "Couldn’t sync. Your progress is safe on this device, and we’ll try again.";
const FIRST_SYNC_FAILURE_MESSAGE = "Couldn’t sync yet. We’ll try again.";

export type SyncStatus = "synced" | "syncing" | "offline" | "failed";
export type SyncTaskName = "reviews" | "settings" | "entitlement" | CollectionName;

interface SyncState {
  status: SyncStatus;
  /** False until this device holds the account's progress. */
  hasSynced: boolean;
  /** When every task had last succeeded, in epoch milliseconds. */
  lastSyncedAt: number | null;
  /** Since the last success, offline attempts included. */
  failureCount: number;
  /** The learner chose to study without waiting for the first sync. */
  isFirstSyncSkipped: boolean;
}

/** Decides when the sync tasks run. A task stays pending until it succeeds. */
export function createSyncScheduler(
  ports: Ports,
  storage: UserStorage,
  tasks: Record<SyncTaskName, () => Promise<void>>,
) {
  const { clock, network } = ports;
  const storedSyncTime = readLastSyncTime(storage);
  const store = createStore<SyncState>(() => ({
    status: "syncing",
    hasSynced: storedSyncTime !== null,
    lastSyncedAt: storedSyncTime,
    failureCount: 0,
    isFirstSyncSkipped: false,
  }));
  const pendingTasks = new Set<() => Promise<void>>();
  /** A run of every task has started, and some of them have not yet succeeded. */
  let isFullSyncInProgress = false;
  let isFailureReported = false;
  let isDisposed = false;
  let lastRun = Promise.resolve();
  let cancelRunTimer: Dispose | undefined;
  let cancelIntervalTimer: Dispose | undefined;

  /** Runs never overlap: each starts after the one before it. */
  function enqueueRun(): Promise<void> {
    cancelRunTimer?.();
    lastRun = lastRun.then(runPendingTasks);
    return lastRun;
  }

  function scheduleRun(delayMs: number) {
    cancelRunTimer?.();
    cancelRunTimer = clock.startTimer(enqueueRun, delayMs);
  }

  /** Runs even when the platform reports being offline, since that report can be wrong. */
  async function runPendingTasks() {
    if (isDisposed || pendingTasks.size === 0) return;

    store.setState({ status: network.getState().isOnline ? "syncing" : "offline" });
    isFullSyncInProgress ||= pendingTasks.size === Object.keys(tasks).length;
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
    if (errors.length > 0) handleFailure(errors[0]);
    else handleSuccess();
  }

  function handleSuccess() {
    if (isFullSyncInProgress) completeFullSync();
    isFailureReported = false;
    store.setState({ status: "synced", failureCount: 0 });
    if (pendingTasks.size > 0) scheduleRun(DEBOUNCE_MS);
  }

  function completeFullSync() {
    isFullSyncInProgress = false;
    writeLastSyncTime(storage, clock.now());
    store.setState({ hasSynced: true, lastSyncedAt: clock.now() });
    cancelIntervalTimer?.();
    cancelIntervalTimer = clock.startTimer(requestPeriodicSync, SYNC_INTERVAL_MS);
  }

  function handleFailure(error: unknown) {
    const isOffline = error instanceof ConnectionError && !network.getState().isOnline;
    if (!isOffline && !isFailureReported) reportFailure(error);
    const failureCount = store.getState().failureCount + 1;
    store.setState({ status: isOffline ? "offline" : "failed", failureCount });
    scheduleRun(getRetryDelay(failureCount, error, ports.random));
  }

  function reportFailure(error: unknown) {
    isFailureReported = true;
    const message = store.getState().hasSynced ? FAILURE_MESSAGE : FIRST_SYNC_FAILURE_MESSAGE;
    ports.showToast({ message });
    ports.crashReporter.reportError(error);
  }

  /**
   * Schedules one task. Unless the status is "synced", the task waits for the current run or the
   * retry: a run queued behind a failing one would bypass the backoff.
   */
  function requestSync(taskName: SyncTaskName) {
    pendingTasks.add(tasks[taskName]);
    if (store.getState().status === "synced") scheduleRun(DEBOUNCE_MS);
  }

  /** An app in the background syncs when it returns to the foreground. */
  function requestPeriodicSync() {
    if (ports.isInForeground()) (Object.keys(tasks) as SyncTaskName[]).forEach(requestSync);
  }

  function markAllTasksPending() {
    Object.values(tasks).forEach((task) => pendingTasks.add(task));
  }

  function syncAfter(delayMs: number) {
    markAllTasksPending();
    scheduleRun(delayMs);
  }

  /** Runs every task without delay. Never rejects: it resolves to whether all of them succeeded. */
  async function syncNow(): Promise<boolean> {
    markAllTasksPending();
    await enqueueRun();
    return !isDisposed && store.getState().failureCount === 0;
  }

  function handleNetworkChange(isOnline: boolean) {
    if (isOnline) {
      // Offline attempts must not lengthen the backoff of a connection that is still settling.
      store.setState({ failureCount: 0 });
      void syncNow();
    } else {
      store.setState({ status: "offline" });
      syncAfter(DEBOUNCE_MS);
    }
  }

  const subscriptions = [
    ports.subscribeToForeground(syncNow),
    network.subscribe(({ isOnline }, previous) => {
      if (isOnline !== previous.isOnline) handleNetworkChange(isOnline);
    }),
  ];

  function dispose() {
    isDisposed = true;
    cancelRunTimer?.();
    cancelIntervalTimer?.();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  const skipFirstSync = () => store.setState({ isFirstSyncSkipped: true });
  return { store, requestSync, syncAfter, syncNow, skipFirstSync, dispose };
}
