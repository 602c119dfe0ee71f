import {
  addReview,
  addUnrecordedTime,
  advanceSession,
  createReviewInput,
  endSession,
  getCurrentCard,
  getFinishTime,
  isSessionInProgress,
  queueTracing,
  skipQuickCheck,
  type Answer,
  type ReviewKind,
  type StudySession,
} from "@sumizora/core";

import { UNDO_WINDOW_MS } from "@/services/reviews/review-queue";

import { getSessionOptions, getStudyScope, type StudyContext } from "./study-context";
import type { StudyState, StudyStore } from "./study-store";

const UNDOABLE_KINDS: readonly ReviewKind[] = ["recall", "word-recall", "known"];

type Transition = (session: StudySession) => StudySession;

/** Acts on the current card. Each answer is in the review log before the session moves on. */
export function createSessionActions(context: StudyContext, { store, saveState }: StudyStore) {
  const { ports, reviewLog } = context;
  const { finishTimes } = context.collections;

  const showNextCard: Transition = (session) => advanceSession(session, getSessionOptions(context));

  function saveSession(session: StudySession, changes?: Partial<StudyState>): void {
    const previous = store.getState().session;
    const finishTime = previous && getFinishTime(previous, session);
    if (finishTime) finishTimes.setValue("session", finishTime);
    saveState({ session, ...changes });
  }

  function updateSession(transition: Transition): void {
    const { session } = store.getState();
    if (session && isSessionInProgress(session)) saveSession(transition(session));
  }

  /** Leaves the session on its current card when the review cannot be saved. */
  function recordAnswer(
    answer: Answer,
    transition: Transition,
    overrides?: { kind: ReviewKind },
  ): void {
    const { session } = store.getState();
    const cardInput = session && createReviewInput(session, answer);
    if (!session || !cardInput) return;

    const input = { ...cardInput, ...overrides };
    const undoable = UNDOABLE_KINDS.includes(input.kind);
    const review = reviewLog.recordReviews([input], { undoable })?.[0];
    if (!review) return;

    const undoTarget = {
      reviewId: review.id,
      session: addUnrecordedTime(session, answer.durationMs),
      finishTime: finishTimes.store.getState().values.get("session") ?? null,
    };
    saveSession(transition(addReview(session, review, getStudyScope(context).itemStates)), {
      undoTarget: undoable ? undoTarget : null,
    });
    if (undoable) ports.clock.startTimer(() => expireUndo(review.id), UNDO_WINDOW_MS);
  }

  function expireUndo(reviewId: string): void {
    if (store.getState().undoTarget?.reviewId === reviewId) store.setState({ undoTarget: null });
  }

  function recordPendingWriting(): void {
    const writing = store.getState().session?.writing;
    if (writing && !writing.isRecorded) recordAnswer(writing.answer, showNextCard);
  }

  return {
    recordPendingWriting,

    revealAnswer: () => updateSession((session) => ({ ...session, isRevealed: true })),

    answerCard: (answer: Answer) => recordAnswer(answer, showNextCard),

    /** Records the current lesson, and shows a tracing card for the same item. */
    answerLessonAndWrite: (answer: Answer) =>
      recordAnswer(answer, (session) => showNextCard(queueTracing(session))),

    markCardKnown(durationMs: number): void {
      const transition: Transition = (session) =>
        showNextCard(addUnrecordedTime(session, durationMs));
      recordAnswer({ result: "pass", durationMs }, transition, { kind: "known" });
    },

    /** Stays on the writing card. A pass is final, so it is recorded at once. */
    reportWriting(answer: Answer): void {
      const { session } = store.getState();
      if (!session || getCurrentCard(session)?.kind !== "writing") return;
      if (session.writing?.isRecorded) return;
      saveState({
        session: { ...session, writing: { answer, isRecorded: false } },
        undoTarget: null,
      });
      if (answer.result === "pass") {
        recordAnswer(answer, (answered) => ({
          ...answered,
          writing: { answer, isRecorded: true },
        }));
      }
    },

    /** Moves on without a grade. A writing card that has only misses is recorded as failed. */
    leaveCard(durationMs: number): void {
      const writing = store.getState().session?.writing;
      if (!writing)
        updateSession((session) => showNextCard(addUnrecordedTime(session, durationMs)));
      else if (writing.isRecorded) updateSession(showNextCard);
      else recordAnswer({ ...writing.answer, durationMs }, showNextCard);
    },

    skipQuickCheck(): void {
      const writing = store.getState().session?.writing;
      // The tracing card is a check's last, so recording it ends the check.
      if (writing && !writing.isRecorded) recordPendingWriting();
      else updateSession(skipQuickCheck);
    },

    endSession(): void {
      recordPendingWriting();
      const { session } = store.getState();
      if (session) saveState({ session: endSession(session) });
    },

    undoAnswer(): void {
      const { session, undoTarget } = store.getState();
      store.setState({ undoTarget: null });
      if (!undoTarget || !reviewLog.undoReview(undoTarget.reviewId)) return;
      const hasFinishedSession =
        session !== null && getFinishTime(undoTarget.session, session) !== undefined;
      if (hasFinishedSession) finishTimes.setValue("session", undoTarget.finishTime);
      saveState({ session: undoTarget.session });
    },
  };
}
