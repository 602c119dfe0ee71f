import { isStudyReview } from "../progress/grading.ts";
import type { SessionCard } from "../scheduling/cards.ts";
import { listQuickCheckIndexes } from "./quick-check.ts";
import { getCurrentCard, type StudySession } from "./state.ts";

export interface SessionPosition {
  /** One-based. */
  number: number;
  count: number;
}

/** Counts items. Checks, repeats and extras keep the position of the item before them. */
export function getItemPosition({ cards, cardIndex }: StudySession): SessionPosition {
  return { number: countItems(cards.slice(0, cardIndex + 1)), count: countItems(cards) };
}

/** Returns undefined unless the current card belongs to a quick check. */
export function getQuickCheckPosition(session: StudySession): SessionPosition | undefined {
  if (getCurrentCard(session)?.role !== "check") return undefined;
  const indexes = listQuickCheckIndexes(session);
  return { number: indexes.indexOf(session.cardIndex) + 1, count: indexes.length };
}

function countItems(cards: readonly SessionCard[]): number {
  return cards.filter(({ role }) => role === undefined).length;
}

/** Tells whether Start's or Strengthen's items are all behind the learner, with some study done. */
export function isDailySessionComplete({ mode, cards, cardIndex, reviews }: StudySession): boolean {
  return (
    mode !== "practice" && countItems(cards.slice(cardIndex)) === 0 && reviews.some(isStudyReview)
  );
}
