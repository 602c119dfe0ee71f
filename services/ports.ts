import type { Reminder } from "@sumizora/core";
import type { StoreApi } from "zustand/vanilla";

export type Dispose = () => void;
export type Subscribe = (listener: () => void) => Dispose;

export interface KeyValueStore {
  getString(key: string): string | undefined;
  /** Throws when the device has no space for `value`. */
  set(key: string, value: string): void;
  remove(key: string): void;
}

export interface EnumerableStore extends KeyValueStore {
  getAllKeys(): string[];
  clearAll(): void;
}

export interface Clock {
  /** Epoch milliseconds. The learner can move this in either direction. */
  now(): number;
  /** An IANA name. */
  getTimeZone(): string;
  /** Returns a function that cancels the timer. Timers are unaffected by changes to `now`. */
  startTimer(callback: () => void, delayMs: number): Dispose;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
}

/** The system's local notifications. */
export interface Notifier {
  isAllowed(): Promise<boolean>;
  requestPermission(): Promise<void>;
  /** Removes all scheduled and delivered notifications first. Calls take effect in order. */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
  subscribeToPresses: Subscribe;
}

/** Everything that the services need from outside the process. */
export interface Ports {
  apiUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  openStore(storeId: string): EnumerableStore;
  secureStore: KeyValueStore;
  /** False in a browser that blocks this site's data. */
  isStorageAllowed(): boolean;
  /** Deletes the copy that was made for the share sheet, if there is one. */
  deleteSharedFile(fileName: string): void;
  isInForeground(): boolean;
  subscribeToForeground: Subscribe;
  /** Only a hint: no request is withheld because of it, and any response corrects it. */
  network: StoreApi<{ isOnline: boolean }>;
  clock: Clock;
  /** Resolves in a later task, after pending input and rendering have had their turn. */
  yieldToUi(): Promise<void>;
  /** Returns a lower-case UUID. */
  createId(): string;
  random(): number;
  showToast(toast: { message: string }): void;
  crashReporter: CrashReporter;
  /** Null on the web. */
  notifier: Notifier | null;
}
