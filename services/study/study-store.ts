import {
  isLongAbsence,
  isSessionInProgress,
  removeUnavailableCards,
  studySessionSchema,
  type StudySession,
} from "@sumizora/core";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

import { getStudyScope, type StudyContext } from "./study-context";

export const STUDY_STORAGE_KEY = "study.v2";

const LOCKED_CARDS_MESSAGES = {
  free: "Your subscription has ended, so its kanji left this session. Your progress is kept.",
  stale: "We couldn’t check your subscription, so its kanji left this session.",
};

const savedStateSchema = z.object({ session: studySessionSchema.nullable() });

export type SavedStudyState = z.infer<typeof savedStateSchema>;

export interface StudyState extends SavedStudyState {
  /** True from a launch in mid-session until that session is shown again. */
  isInterrupted: boolean;
  /** The last answer and the values before it, while the undo window is open. */
  undoTarget: { reviewId: string; session: StudySession; finishTime: number | null } | null;
}

export type StudyStore = ReturnType<typeof createStudyStore>;

/** Holds the study state that is local to this device, and restores it at launch. */
export function createStudyStore(context: StudyContext) {
  const { ports, storage, entitlement, sync, todayStore } = context;
  const savedState = storage.read(STUDY_STORAGE_KEY, savedStateSchema);
  const restoredSession = validateSession(savedState?.session ?? null);
  const store = createStore<StudyState>(() => ({
    session: restoredSession,
    isInterrupted: isSessionInProgress(restoredSession),
    undoTarget: null,
  }));

  function validateSession(session: StudySession | null): StudySession | null {
    if (!session || isLongAbsence(session.updatedOn, todayStore.getState())) return null;
    return removeUnavailableCards(session, getStudyScope(context));
  }

  function revalidateSession(): void {
    store.setState(({ session }) => ({ session: validateSession(session) }));
  }

  function saveState(changes: Partial<StudyState>): void {
    const state = { ...store.getState(), ...changes };
    const session = validateSession(state.session);
    storage.write(STUDY_STORAGE_KEY, { session });
    store.setState({ ...state, session });
  }

  entitlement.store.subscribe(({ access }, previous) => {
    const { session } = store.getState();
    revalidateSession();
    const hasLostCards = store.getState().session !== session;
    if (hasLostCards && previous.access === "subscribed" && access !== "subscribed") {
      ports.showToast({ message: LOCKED_CARDS_MESSAGES[access] });
    }
  });
  sync.store.subscribe(revalidateSession);
  todayStore.subscribe(revalidateSession);

  return { store, saveState };
}
