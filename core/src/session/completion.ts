import type { Calendar } from "../progress/calendar.ts";
import { isStudyReview } from "../progress/grading.ts";
import type { PlanOptions } from "../scheduling/types.ts";
import { countItems } from "./position.ts";
import type { StudySession } from "./state.ts";

/**
 * Returns the epoch milliseconds of the last study review, if the step from `previous` to `session`
 * passed the last item of a Start or Strengthen session.
 */
export function getFinishTime(previous: StudySession, session: StudySession): number | undefined {
  const isFinishingStep = hasItemsLeft(previous) && !hasItemsLeft(session);
  if (session.mode === "practice" || !isFinishingStep) return undefined;
  const lastReview = session.reviews.findLast(isStudyReview);
  return lastReview && Date.parse(lastReview.at);
}

/**
 * `finishedAt` is the last `getFinishTime` on this device. A session on another device shows as
 * `dailySize` different items that were reviewed today.
 */
export function isDoneForToday(
  finishedAt: number | null,
  { today, activityByDate }: Calendar,
  { itemStates, dailySize }: Pick<PlanOptions, "itemStates" | "dailySize">,
): boolean {
  const activity = activityByDate.get(today);
  if (!activity) return false;
  const { firstAt, lastAt, reviews } = activity;
  if (finishedAt !== null && finishedAt >= firstAt && finishedAt <= lastAt) return true;

  // A mark also raises `lastOrder`, but it is not among `reviews`.
  const itemCount = [...itemStates.values()].filter(({ lastOrder }) => lastOrder >= firstAt).length;
  return Math.min(itemCount, reviews) >= dailySize;
}

function hasItemsLeft({ cards, cardIndex }: StudySession): boolean {
  return countItems(cards.slice(cardIndex)) > 0;
}
