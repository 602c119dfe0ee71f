import { z } from "zod";

import type { UserStorage } from "@/services/storage/device-storage";

/** Stored and evicted with the checkpoint. It marks the checkpoint as a whole download. */
const LAST_SYNCED_KEY = "last-synced-at";

/** Returns null until this device holds all of the account's data. */
export function readLastSyncTime(storage: UserStorage): number | null {
  migrateLastSyncTime(storage);
  return storage.checkpoint.read(LAST_SYNCED_KEY, z.number()) ?? null;
}

export function writeLastSyncTime(storage: UserStorage, time: number): void {
  storage.checkpoint.write(LAST_SYNCED_KEY, time);
}

export function removeLastSyncTime(storage: UserStorage): void {
  storage.checkpoint.remove(LAST_SYNCED_KEY);
}

/** Release 1.0.0 stored the time in the account namespace, where it outlived an eviction. */
function migrateLastSyncTime(storage: UserStorage): void {
  const time = storage.account.read(LAST_SYNCED_KEY, z.number());
  if (time === undefined) return;
  const keys = storage.checkpoint.listKeys();
  if (keys.length > 0 && !keys.includes(LAST_SYNCED_KEY)) writeLastSyncTime(storage, time);
  storage.account.remove(LAST_SYNCED_KEY);
}
