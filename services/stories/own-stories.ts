import type { SyncedCollection } from "@/services/collections/synced-collection";

export function createOwnStories({ store, setValue }: SyncedCollection<string>) {
  return {
    getStory: (kanjiId: string) => store.getState().values.get(kanjiId) ?? null,
    /** Null or blank `text` restores the bundled story. Returns false when the device is full. */
    saveStory: (kanjiId: string, text: string | null) => setValue(kanjiId, text?.trim() || null),
    subscribe: store.subscribe,
  };
}
