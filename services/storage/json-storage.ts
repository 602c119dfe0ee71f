import type { z } from "zod";

import { parseJson } from "@/services/parse-json";
import type { Dispose, EnumerableStore } from "@/services/ports";

/** One namespace of a store. Writes return false when the device is full, and never throw. */
export interface JsonStorage {
  /** Returns undefined for a missing or corrupt value. */
  read<Value>(key: string, schema: z.ZodType<Value>): Value | undefined;
  write(key: string, value: unknown): boolean;
  readText(key: string): string | undefined;
  writeText(key: string, text: string): boolean;
  remove(key: string): void;
  listKeys(): string[];
  subscribe(listener: () => void): Dispose;
}

export function createJsonStorage(
  store: EnumerableStore,
  namespace: string,
  setText: (key: string, text: string) => boolean,
  isWritable = () => true,
): JsonStorage {
  const prefix = `${namespace}/`;
  const listeners = new Set<() => void>();

  function notifyListeners() {
    listeners.forEach((listener) => listener());
  }

  function readText(key: string) {
    return store.getString(prefix + key);
  }

  function writeText(key: string, text: string) {
    const isSaved = isWritable() && setText(prefix + key, text);
    if (isSaved) notifyListeners();
    return isSaved;
  }

  return {
    read: (key, schema) => parseJson(readText(key), schema),
    write: (key, value) => writeText(key, JSON.stringify(value)),
    readText,
    writeText,
    remove(key) {
      if (!isWritable()) return;
      store.remove(prefix + key);
      notifyListeners();
    },
    listKeys: () =>
      store
        .getAllKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
