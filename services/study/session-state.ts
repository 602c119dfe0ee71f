import { CARD_KINDS, reviewSchema, type ReviewResult, type SessionCard } from "@sumizora/core";
import { z } from "zod";

/** `durationMs` is as measured. It is rounded and capped when the answer becomes a review. */
const answerSchema = z.object({ result: reviewSchema.shape.result, durationMs: z.number() });

export const studySessionSchema = z.object({
  id: z.string(),
  mode: z.enum(["standard", "strengthen", "practice"]),
  cards: z.array(z.object({ kanjiId: z.string(), kind: z.enum(CARD_KINDS) })),
  /** Equal to `cards.length` once the session has finished or was ended early. */
  cardIndex: z.int().min(0),
  /** "revealed" is the back of a recall card. "writing" follows "Write it" on a lesson. */
  phase: z.enum(["initial", "revealed", "writing"]),
  /** A writing result that is not recorded yet: a fail may still become a pass. */
  pendingAnswer: answerSchema.nullable(),
  reviews: z.array(reviewSchema),
  /** The local date of the last answer, or of the start. */
  updatedOn: z.iso.date(),
});

export type StudySession = z.infer<typeof studySessionSchema>;
export type Answer = z.infer<typeof answerSchema>;

/** Returns undefined once the session has finished. */
export function getCurrentCard({ cards, cardIndex, phase }: StudySession): SessionCard | undefined {
  const card = cards[cardIndex];
  return card && phase === "writing" ? { ...card, kind: "writing" } : card;
}

/** Returns the result that the current card has reached, if it is a writing card. */
export function getWritingResult(session: StudySession | null): ReviewResult | undefined {
  const card = session && getCurrentCard(session);
  if (!session || card?.kind !== "writing") return undefined;
  const lastReview = session.reviews.at(-1);
  const isRecorded = lastReview?.kind === "writing" && lastReview.kanjiId === card.kanjiId;
  return (isRecorded ? lastReview : session.pendingAnswer)?.result;
}

export function isInProgress(session: StudySession | null): boolean {
  return session !== null && session.cardIndex < session.cards.length;
}

export function advanceSession(session: StudySession): StudySession {
  return { ...session, cardIndex: session.cardIndex + 1, phase: "initial", pendingAnswer: null };
}

/** Removes the unanswered cards, the current one included, that fail `isAvailable`. */
export function removeUnavailableCards(
  session: StudySession,
  isAvailable: (card: SessionCard) => boolean,
): StudySession {
  const currentCard = getCurrentCard(session);
  if (!currentCard) return session;
  const cards = session.cards.filter(
    (card, index) =>
      index < session.cardIndex || isAvailable(index === session.cardIndex ? currentCard : card),
  );
  if (cards.length === session.cards.length) return session;
  if (isAvailable(currentCard)) return { ...session, cards };
  return { ...session, cards, phase: "initial", pendingAnswer: null };
}
