import type { SessionCard } from "../scheduling/cards.ts";
import { listQuickCheckIndexes } from "./quick-check.ts";
import type { StudySession } from "./state.ts";

export interface SessionPosition {
  /** One-based. */
  number: number;
  count: number;
}

/** Counts items. Checks, repeats and extras keep the position of the item before them. */
export function getItemPosition({ cards, cardIndex }: StudySession): SessionPosition {
  return { number: countItems(cards.slice(0, cardIndex + 1)), count: countItems(cards) };
}

/** Returns undefined outside a quick check. A repeat within one keeps the position before it. */
export function getQuickCheckPosition(session: StudySession): SessionPosition | undefined {
  const indexes = listQuickCheckIndexes(session);
  if (indexes.length === 0) return undefined;
  const shownIndexes = indexes.filter((index) => index <= session.cardIndex);
  return { number: shownIndexes.length, count: indexes.length };
}

export function countItems(cards: readonly SessionCard[]): number {
  return cards.filter(({ role }) => role === undefined).length;
}
