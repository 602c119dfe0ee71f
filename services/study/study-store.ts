import {
  getCatalogueIndex,
  isItemLocked,
  isLearned,
  isLongAbsence,
  type SessionCard,
  type StudyScope,
} from "@sumizora/core";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

import type { UserServices } from "@/services/account/user-services";
import { parseJson } from "@/services/parse-json";

import {
  isInProgress,
  removeUnavailableCards,
  type StudySession,
  studySessionSchema,
} from "./session-state";

const STORAGE_KEY = "study.v1";

const savedStateSchema = z.object({
  session: studySessionSchema.nullable(),
  consecutiveStrengthenCount: z.int(),
  /** The learner's "Learn this next" choices, newest first. */
  priorityIds: z.array(z.string()),
});

type SavedState = z.infer<typeof savedStateSchema>;

export interface StudyState extends SavedState {
  /** True from a launch in mid-session until that session is shown again. */
  isInterrupted: boolean;
  /** The last answer and the state before it, while the undo window is open. */
  undoTarget: { reviewId: string; previousState: Partial<StudyState> } | null;
  /** The time of an undone answer, which is added to the answer that replaces it. */
  undoneDurationMs: number;
}

/** Holds the study state that is local to this device, and restores it at launch. */
export function createStudyStore(user: UserServices) {
  const { storage, reviewLog, entitlement, sync, todayStore } = user;
  const store = createStore<StudyState>(() => ({
    session: null,
    consecutiveStrengthenCount: 0,
    priorityIds: [],
    isInterrupted: false,
    undoTarget: null,
    undoneDurationMs: 0,
  }));
  let storedText: string | undefined;

  function getScope(): StudyScope {
    const { access } = entitlement.store.getState();
    return {
      catalogue: getCatalogueIndex(),
      itemStates: reviewLog.store.getState().progress.itemStates,
      isLocked: (item) => isItemLocked(item, access),
    };
  }

  /** The dataset, the entitlement or another device's progress can change under a session. */
  function isCardAvailable({ kanjiId, kind }: SessionCard): boolean {
    const { catalogue, itemStates, isLocked } = getScope();
    const item = catalogue.itemsById.get(kanjiId);
    if (!item || isLocked(item)) return false;
    return kind !== "lesson" || !isLearned(itemStates.get(kanjiId));
  }

  function validateSession(session: StudySession | null): StudySession | null {
    if (!session || isLongAbsence(session.updatedOn, todayStore.getState())) return null;
    return removeUnavailableCards(session, isCardAvailable);
  }

  function revalidateSession(): void {
    store.setState(({ session }) => ({ session: validateSession(session) }));
  }

  function saveState(changes: Partial<StudyState>): void {
    const state = { ...store.getState(), ...changes };
    const session = validateSession(state.session);
    const { consecutiveStrengthenCount, priorityIds } = state;
    storedText = JSON.stringify({ session, consecutiveStrengthenCount, priorityIds });
    if (!storage.writeText(STORAGE_KEY, storedText)) storedText = storage.readText(STORAGE_KEY);
    store.setState({ ...state, session });
  }

  /** Reads the stored state, which another tab may have changed. */
  function loadState(): void {
    const text = storage.readText(STORAGE_KEY);
    if (text === storedText) return;
    storedText = text;
    store.setState({ ...parseJson(text, savedStateSchema), undoTarget: null, undoneDurationMs: 0 });
    revalidateSession();
  }

  loadState();
  store.setState(({ session }) => ({ isInterrupted: isInProgress(session) }));
  storage.subscribe(loadState);
  entitlement.store.subscribe(revalidateSession);
  sync.store.subscribe(revalidateSession);
  todayStore.subscribe(revalidateSession);

  return { store, getScope, saveState };
}
