import { z } from "zod";

import { reviewSchema } from "../contract/reviews.ts";
import { isLearned } from "../progress/memory.ts";
import type { ReviewInput } from "../progress/review.ts";
import { type SessionCard, sessionCardSchema } from "../scheduling/cards.ts";
import { getMissingParts } from "../scheduling/lessons.ts";
import { canReviewItem } from "../scheduling/scope.ts";
import { SESSION_MODES, type StudyScope } from "../scheduling/types.ts";
import { isWordOpen } from "../scheduling/words.ts";

const { result, remembered, mistakenForId } = reviewSchema.shape;

/** `durationMs` is as measured. It is rounded and capped when the answer becomes a review. */
const answerSchema = z.object({ result, remembered, mistakenForId, durationMs: z.number() });

export const studySessionSchema = z.object({
  id: z.string(),
  mode: z.enum([...SESSION_MODES, "practice"]),
  /** Checks, repeats and extras are inserted as the session proceeds. */
  cards: z.array(sessionCardSchema),
  /** Equal to `cards.length` once the session has finished or was ended early. */
  cardIndex: z.int().min(0),
  /** Whether the current card shows its answer. */
  isRevealed: z.boolean(),
  /** The current writing card's answer. A fail is recorded last, since it may become a pass. */
  writing: z.object({ answer: answerSchema, isRecorded: z.boolean() }).nullable(),
  /** The items that have been taught since the last quick check. */
  uncheckedIds: z.array(z.string()),
  reviews: z.array(reviewSchema),
  /** Time on cards that were undone or not graded. It is added to the next answer. */
  unrecordedDurationMs: z.number(),
  /** The local date of the last answer, or of the start. */
  updatedOn: z.iso.date(),
});

export type StudySession = z.infer<typeof studySessionSchema>;
export type Answer = z.infer<typeof answerSchema>;

export const INITIAL_CARD_STATE = { isRevealed: false, writing: null };

export function createStudySession(
  fields: Pick<StudySession, "id" | "mode" | "cards" | "updatedOn">,
): StudySession {
  return {
    ...fields,
    ...INITIAL_CARD_STATE,
    cardIndex: 0,
    uncheckedIds: [],
    reviews: [],
    unrecordedDurationMs: 0,
  };
}

/** Returns undefined once the session has finished. */
export function getCurrentCard({ cards, cardIndex }: StudySession): SessionCard | undefined {
  return cards[cardIndex];
}

/** Returns undefined when the current card is not graded. */
export function createReviewInput(session: StudySession, answer: Answer): ReviewInput | undefined {
  const card = getCurrentCard(session);
  if (!card || card.kind === "comparison" || card.role === "repeat") return undefined;
  return {
    ...answer,
    kind: card.kind,
    kanjiId: card.kanjiId,
    wordId: "wordId" in card ? card.wordId : undefined,
    durationMs: answer.durationMs + session.unrecordedDurationMs,
    sessionId: session.id,
  };
}

export function isSessionInProgress(session: StudySession | null): boolean {
  return session !== null && getCurrentCard(session) !== undefined;
}

/** The dataset, the entitlement or another device's progress can change under a session. */
export function removeUnavailableCards(session: StudySession, scope: StudyScope): StudySession {
  const pendingLessonIds = session.cards
    .slice(session.cardIndex)
    .flatMap(({ kind, kanjiId }) => (kind === "lesson" ? kanjiId : []));
  const cards = session.cards.filter(
    (card, index) => index < session.cardIndex || isCardAvailable(card, pendingLessonIds, scope),
  );
  if (cards.length === session.cards.length) return session;
  const hasSameCard = cards[session.cardIndex] === getCurrentCard(session);
  return hasSameCard ? { ...session, cards } : { ...session, cards, ...INITIAL_CARD_STATE };
}

function isCardAvailable(
  card: SessionCard,
  pendingLessonIds: string[],
  scope: StudyScope,
): boolean {
  switch (card.kind) {
    case "lesson": {
      const item = scope.catalogue.itemsById.get(card.kanjiId);
      if (!item || scope.isLocked(item) || isLearned(scope.itemStates.get(item.id))) return false;
      return getMissingParts(item, scope).every(({ id }) => pendingLessonIds.includes(id));
    }
    case "recall":
    case "writing":
    case "comparison":
      return canReviewItem(card.kanjiId, scope);
    case "word-lesson":
    case "word-recall":
      return isWordOpen(card, scope);
  }
}
