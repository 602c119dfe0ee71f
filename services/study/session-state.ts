import { CARD_KINDS, reviewSchema, type SessionCard } from "@sumizora/core";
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
  /** A finished writing attempt that the learner has not moved on from yet. */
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

/** Returns the result that the writing card of `kanjiId` has reached, if it is the current card. */
export function getPendingResult(session: StudySession | null, kanjiId: string) {
  if (!session || getCurrentCard(session)?.kanjiId !== kanjiId) return undefined;
  return session.pendingAnswer?.result;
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
