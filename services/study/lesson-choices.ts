import { isLearned, type LessonChoices } from "@sumizora/core";
import { createStore } from "zustand/vanilla";

import { getStudyScope, type StudyContext } from "./study-context";

/** Publishes the lessons that the learner has put ahead of the path. */
export function createLessonChoices(context: StudyContext) {
  const { picks } = context.collections;
  const store = createStore(readChoices);
  picks.store.subscribe(() => store.setState(readChoices()));

  function readChoices(): Required<LessonChoices> {
    const newestFirst = [...picks.store.getState().values].sort(
      ([, a], [, b]) => b.order - a.order,
    );
    return { pickedIds: newestFirst.map(([kanjiId]) => kanjiId), queuedIds: [] };
  }

  function togglePick(kanjiId: string): void {
    const { values } = picks.store.getState();
    const { itemStates } = getStudyScope(context);
    const learnedIds = [...values.keys()].filter((id) => isLearned(itemStates.get(id)));
    picks.setValues(learnedIds.map((id) => [id, null]));

    const lastOrder = Math.max(0, ...Array.from(values.values(), ({ order }) => order));
    const order = Math.max(context.ports.clock.now(), lastOrder + 1);
    picks.setValue(kanjiId, values.has(kanjiId) ? null : { order });
  }

  return { store, togglePick };
}
