import type { Review } from "../contract/reviews.ts";
import { isStudyReview, REVIEW_RULES } from "../progress/grading.ts";
import type { ItemStates } from "../progress/types.ts";
import type { SessionCard } from "../scheduling/cards.ts";
import { buildQuickCheck, listQuickCheckIndexes, type QuickCheckOptions } from "./quick-check.ts";
import { getCurrentCard, INITIAL_CARD_STATE, type StudySession } from "./state.ts";

const MAX_LESSONS_PER_CHECK = 5;
const CARDS_BEFORE_REPEAT = 3;

const MIN_LAPSES_FOR_COMPARISON = 2;
const MAX_COMPARISON_COUNT = 2;

/** Adds the current card's `review`, which `itemStates` includes, and queues what follows from it. */
export function addReview(
  session: StudySession,
  review: Review,
  itemStates: ItemStates,
): StudySession {
  const reviewed = {
    ...session,
    reviews: [...session.reviews, review],
    unrecordedDurationMs: isStudyReview(review) ? 0 : session.unrecordedDurationMs,
    updatedOn: review.day,
  };
  const isForgotten = review.result === "fail";
  if (review.kind === "lesson") {
    return { ...reviewed, uncheckedIds: [...session.uncheckedIds, review.kanjiId] };
  }
  if (review.kind === "word-recall" && isForgotten) return queueRepeat(reviewed);
  if (review.kind === "recall" && isForgotten) {
    return queueComparison(queueRepeat(reviewed), review.kanjiId, itemStates);
  }
  return reviewed;
}

/** Keeps the time of a card that records no answer. */
export function addUnrecordedTime(session: StudySession, durationMs: number): StudySession {
  const cappedMs = Math.min(durationMs, REVIEW_RULES.recall.maxDurationMs);
  return { ...session, unrecordedDurationMs: session.unrecordedDurationMs + cappedMs };
}

/** Moves to the next card. A quick check follows every fifth lesson and the last card. */
export function advanceSession(session: StudySession, options: QuickCheckOptions): StudySession {
  const { cards, cardIndex, uncheckedIds } = session;
  const nextCard = cards[cardIndex + 1];
  const isCheckNext =
    !nextCard || (uncheckedIds.length >= MAX_LESSONS_PER_CHECK && nextCard.role !== "extra");
  const checked = isCheckNext
    ? { ...insertCards(session, buildQuickCheck(uncheckedIds, options)), uncheckedIds: [] }
    : session;
  return { ...checked, ...INITIAL_CARD_STATE, cardIndex: cardIndex + 1 };
}

/** Queues a tracing card for the current card's item. */
export function queueTracing(session: StudySession): StudySession {
  const card = getCurrentCard(session);
  if (!card) return session;
  return insertCards(session, [
    { kanjiId: card.kanjiId, kind: "writing", hasGuide: true, role: "extra" },
  ]);
}

/** Removes the current card and the rest of its quick check. Later repeats stay. */
export function skipQuickCheck(session: StudySession): StudySession {
  const { cardIndex } = session;
  const checkIndexes = listQuickCheckIndexes(session);
  if (checkIndexes.length === 0) return session;
  const cards = session.cards.filter(
    (_, index) => index < cardIndex || (index > cardIndex && !checkIndexes.includes(index)),
  );
  return { ...session, ...INITIAL_CARD_STATE, cards };
}

export function endSession(session: StudySession): StudySession {
  return { ...session, ...INITIAL_CARD_STATE, cardIndex: session.cards.length };
}

function queueRepeat(session: StudySession): StudySession {
  const card = getCurrentCard(session);
  return card ? insertCards(session, [{ ...card, role: "repeat" }], CARDS_BEFORE_REPEAT) : session;
}

function queueComparison(session: StudySession, kanjiId: string, itemStates: ItemStates) {
  const isRepeatedLapse = (itemStates.get(kanjiId)?.lapses ?? 0) >= MIN_LAPSES_FOR_COMPARISON;
  const comparisonCount = session.cards.filter(({ kind }) => kind === "comparison").length;
  if (!isRepeatedLapse || comparisonCount >= MAX_COMPARISON_COUNT) return session;
  return insertCards(session, [{ kanjiId, kind: "comparison", role: "extra" }]);
}

/** Inserts `newCards` after the current card and up to `gap` more. */
function insertCards(session: StudySession, newCards: SessionCard[], gap = 0): StudySession {
  const index = session.cardIndex + 1 + gap;
  const { cards } = session;
  return { ...session, cards: [...cards.slice(0, index), ...newCards, ...cards.slice(index)] };
}
