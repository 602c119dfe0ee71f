import {
  getSetKey,
  isLearned,
  listSetItems,
  type LessonChoices,
  type SetSource,
} from "@sumizora/core";
import { createStore } from "zustand/vanilla";

import type { SyncedCollection } from "@/services/collections/synced-collection";

import { getStudyScope, type StudyContext } from "./study-context";

/** Publishes the lessons that the learner has put ahead of the path. */
export function createLessonChoices(context: StudyContext) {
  const { picks, queuedSets, lists } = context.collections;
  const store = createStore(readChoices);
  for (const collection of [picks, queuedSets, lists]) {
    collection.store.subscribe(() => store.setState(readChoices()));
  }

  function readChoices(): Required<LessonChoices> {
    return {
      pickedIds: listNewestFirst(picks).map(([kanjiId]) => kanjiId),
      queuedIds: listNewestFirst(queuedSets).flatMap(([, { source }]) => listMemberIds(source)),
    };
  }

  function listMemberIds(source: SetSource): string[] {
    const scope = { ...getStudyScope(context), lists: lists.store.getState().values };
    return listSetItems(source, scope).map(({ id }) => id);
  }

  function isItemLearned(kanjiId: string): boolean {
    return isLearned(getStudyScope(context).itemStates.get(kanjiId));
  }

  function getNextOrder<Choice extends { order: number }>(choices: SyncedCollection<Choice>) {
    const lastOrder = listNewestFirst(choices)[0]?.[1].order ?? 0;
    return Math.max(context.ports.clock.now(), lastOrder + 1);
  }

  function togglePick(kanjiId: string): void {
    const { values } = picks.store.getState();
    picks.setValues([...values.keys()].filter(isItemLearned).map((id) => [id, null]));
    picks.setValue(kanjiId, values.has(kanjiId) ? null : { order: getNextOrder(picks) });
  }

  /** Also deletes the choices of finished sets, so that they never count toward the limit. */
  function queueSet(source: SetSource): void {
    const finishedSets = listNewestFirst(queuedSets).filter(([, choice]) =>
      listMemberIds(choice.source).every(isItemLearned),
    );
    queuedSets.setValues(finishedSets.map(([key]) => [key, null]));
    queuedSets.setValue(getSetKey(source), { source, order: getNextOrder(queuedSets) });
  }

  function dequeueSet(source: SetSource): void {
    queuedSets.setValue(getSetKey(source), null);
  }

  return { store, togglePick, queueSet, dequeueSet };
}

function listNewestFirst<Choice extends { order: number }>(choices: SyncedCollection<Choice>) {
  return [...choices.store.getState().values].sort(([, a], [, b]) => b.order - a.order);
}
