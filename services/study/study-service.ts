import {
  buildPracticeSession,
  buildSession,
  buildSetPracticeSession,
  buildWordRound,
  createStudySession,
  type SessionCard,
  type SessionMode,
  type Skill,
  type StudySession,
  type Word,
} from "@sumizora/core";

import { createLessonChoices } from "./lesson-choices";
import { migrateStudyV1 } from "./migrate-v1";
import { createSessionActions } from "./session-actions";
import { getSessionOptions, type StudyContext } from "./study-context";
import { createStudyStore } from "./study-store";

export type StudyService = ReturnType<typeof createStudyService>;

/** Starts and runs sessions. Callers supply `words`, which load after launch. */
export function createStudyService(context: StudyContext) {
  const { ports, reviewLog, todayStore } = context;
  migrateStudyV1(context);
  const studyStore = createStudyStore(context);
  const lessonChoices = createLessonChoices(context);
  const { recordPendingWriting, ...sessionActions } = createSessionActions(context, studyStore);

  function replaceSession(mode: StudySession["mode"], buildCards: () => SessionCard[]): void {
    recordPendingWriting();
    const fields = { id: ports.createId(), mode, updatedOn: todayStore.getState() };
    const session = createStudySession({ ...fields, cards: buildCards() });
    studyStore.saveState({ session, undoTarget: null });
  }

  function getWordOptions(words: readonly Word[]) {
    const { wordStates } = reviewLog.store.getState().progress;
    return { ...getSessionOptions(context), words, wordStates };
  }

  return {
    store: studyStore.store,
    lessonChoices,
    ...sessionActions,

    startSession: (mode: SessionMode) =>
      replaceSession(mode, () =>
        buildSession(mode, { ...getSessionOptions(context), ...lessonChoices.store.getState() }),
      ),

    startPractice: (skill: Skill, words: readonly Word[]) =>
      replaceSession("practice", () => buildPracticeSession(skill, getWordOptions(words))),

    startSetPractice: (skill: Skill, kanjiIds: readonly string[], words: readonly Word[]) =>
      replaceSession("practice", () =>
        buildSetPracticeSession(skill, kanjiIds, getWordOptions(words)),
      ),

    startWordRound: (words: readonly Word[]) =>
      replaceSession("practice", () => buildWordRound(getWordOptions(words))),

    resumeSession: () => studyStore.saveState({ isInterrupted: false }),
  };
}
