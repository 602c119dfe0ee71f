import type { SavedList } from "@sumizora/core";
import { useStore } from "zustand";

import { useServices } from "@/hooks/useServices";
import { useUserServices } from "@/hooks/useUserServices";

type ListFields = Pick<SavedList, "name" | "kanji">;

/** A change that cannot be saved shows a toast, and returns null or false. */
export function useLists() {
  const { createId } = useServices();
  const { collections, study } = useUserServices();
  const listsById = useStore(collections.lists.store, ({ values }) => values);

  /** Creates a list unless `id` is given, and returns its id. */
  function saveList(fields: ListFields, id?: string): string | null {
    const listId = id ?? createId();
    const createdAt = listsById.get(listId)?.createdAt ?? Date.now();
    return collections.lists.setValue(listId, { ...fields, createdAt }) ? listId : null;
  }

  function deleteList(listId: string): boolean {
    study.lessonChoices.dequeueSet({ type: "list", listId });
    return collections.lists.setValue(listId, null);
  }

  const lists = Array.from(listsById, ([id, list]) => ({ id, ...list })).sort(
    (a, b) => b.createdAt - a.createdAt,
  );
  return { lists, saveList, deleteList };
}
