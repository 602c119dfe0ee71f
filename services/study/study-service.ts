import {
  buildPracticeRound,
  buildSession,
  isLearned,
  isDue,
  type RandomSource,
  type ReviewKind,
  type SessionCard,
  type SessionMode,
} from "@sumizora/core";

import type { UserServices } from "@/services/account/user-services";
import type { Clock } from "@/services/ports";
import { UNDO_WINDOW_MS } from "@/services/reviews/review-queue";

import {
  advanceSession,
  type Answer,
  getCurrentCard,
  getWritingResult,
  type StudySession,
} from "./session-state";
import { createStudyStore } from "./study-store";

interface StudyPorts {
  clock: Clock;
  createId: () => string;
  random: RandomSource;
}

export type StudyService = ReturnType<typeof createStudyService>;

/** Runs sessions: each answer is in the review log before the session moves to the next card. */
export function createStudyService(user: UserServices, { clock, createId, random }: StudyPorts) {
  const { reviewLog, settings, todayStore } = user;
  const { store, getScope, saveState } = createStudyStore(user);

  function replaceSession(mode: StudySession["mode"], cards: SessionCard[]): void {
    recordPendingAnswer();
    const session: StudySession = {
      id: createId(),
      mode,
      cards,
      cardIndex: 0,
      phase: "initial",
      pendingAnswer: null,
      reviews: [],
      updatedOn: todayStore.getState(),
    };
    saveState({ session, undoTarget: null, undoneDurationMs: 0 });
  }

  function updateSession(getNextSession: (session: StudySession) => StudySession): void {
    const { session } = store.getState();
    if (session && getCurrentCard(session)) saveState({ session: getNextSession(session) });
  }

  /** A session counts from its first answer, so opening and closing one changes nothing. */
  function getNextStrengthenCount({ mode, reviews }: StudySession): number {
    const count = store.getState().consecutiveStrengthenCount;
    if (mode === "standard") return 0;
    return mode === "strengthen" && reviews.length === 0 ? count + 1 : count;
  }

  /** Leaves the session on its current card when the review cannot be saved. */
  function recordAnswer(
    answer: Answer & { kind?: ReviewKind },
    getNextSession: (session: StudySession) => StudySession = advanceSession,
  ): void {
    const { session, consecutiveStrengthenCount, undoneDurationMs } = store.getState();
    const card = session && getCurrentCard(session);
    if (!session || !card) return;

    const durationMs = undoneDurationMs + answer.durationMs;
    const input = { ...card, ...answer, durationMs, sessionId: session.id };
    const undoable = input.kind === "recall" || input.kind === "known";
    const review = reviewLog.recordReviews([input], { undoable })?.[0];
    if (!review) return;

    const reviews = [...session.reviews, review];
    const previousState = { session, consecutiveStrengthenCount, undoneDurationMs: durationMs };
    saveState({
      session: getNextSession({ ...session, reviews, updatedOn: todayStore.getState() }),
      consecutiveStrengthenCount: getNextStrengthenCount(session),
      undoneDurationMs: 0,
      undoTarget: undoable ? { reviewId: review.id, previousState } : null,
    });
    if (undoable) clock.startTimer(() => expireUndo(review.id), UNDO_WINDOW_MS);
  }

  function recordPendingAnswer(): void {
    const pendingAnswer = store.getState().session?.pendingAnswer;
    if (pendingAnswer) recordAnswer(pendingAnswer);
  }

  function isWritingRecorded(): boolean {
    const { session } = store.getState();
    return getWritingResult(session) !== undefined && !session?.pendingAnswer;
  }

  function expireUndo(reviewId: string): void {
    if (store.getState().undoTarget?.reviewId === reviewId) store.setState({ undoTarget: null });
  }

  return {
    store,

    startSession(mode: SessionMode): void {
      const { priorityIds } = store.getState();
      const options = { ...getScope(), ...settings.store.getState(), priorityIds, random };
      replaceSession(mode, buildSession(mode, { ...options, now: clock.now() }));
    },

    startPracticeRound(kanjiIds: readonly string[]): void {
      const { writingEnabled } = settings.store.getState();
      replaceSession("practice", buildPracticeRound(kanjiIds, { writingEnabled, random }));
    },

    resumeSession: () => saveState({ isInterrupted: false }),

    endSession(): void {
      recordPendingAnswer();
      updateSession((session) => ({ ...session, cardIndex: session.cards.length }));
    },

    isPracticeItem(kanjiId: string): boolean {
      const state = getScope().itemStates.get(kanjiId);
      return state !== undefined && !isDue(state, clock.now());
    },

    revealAnswer: () => updateSession((session) => ({ ...session, phase: "revealed" })),

    answerCard(answer: Answer): void {
      if (isWritingRecorded()) updateSession(advanceSession);
      else recordAnswer(answer);
    },

    /** Records the current lesson, and shows a writing card for the same item. */
    answerLessonAndWrite: (answer: Answer) =>
      recordAnswer(answer, (session) => ({ ...session, phase: "writing" })),

    markCardKnown: () => recordAnswer({ kind: "known", result: "pass", durationMs: 0 }),

    /** Stays on the writing card. A pass is final, so it is recorded at once. */
    reportWriting(answer: Answer): void {
      const { session } = store.getState();
      if (!session || getCurrentCard(session)?.kind !== "writing" || isWritingRecorded()) return;
      saveState({ session: { ...session, pendingAnswer: answer } });
      if (answer.result === "pass")
        recordAnswer(answer, (answered) => ({ ...answered, pendingAnswer: null }));
    },

    skipCard(): void {
      // Another tab may have attempted the card.
      if (store.getState().session?.pendingAnswer) recordPendingAnswer();
      else updateSession(advanceSession);
    },

    undoAnswer(): void {
      const { undoTarget } = store.getState();
      const isUndone = undoTarget !== null && reviewLog.undoReview(undoTarget.reviewId);
      saveState({ ...(isUndone && undoTarget.previousState), undoTarget: null });
    },

    togglePriority(kanjiId: string): void {
      const { priorityIds } = store.getState();
      const { itemStates } = getScope();
      const otherIds = priorityIds.filter((id) => id !== kanjiId && !isLearned(itemStates.get(id)));
      saveState({ priorityIds: priorityIds.includes(kanjiId) ? otherIds : [kanjiId, ...otherIds] });
    },
  };
}
