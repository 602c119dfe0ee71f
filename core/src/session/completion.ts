import type { Calendar } from "../progress/calendar.ts";
import { isStudyReview } from "../progress/grading.ts";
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

/** `finishTime` is the last result of `getFinishTime`, on any device. */
export function isDoneForToday(
  finishTime: number | undefined,
  { today, activityByDate }: Calendar,
): boolean {
  const activity = activityByDate.get(today);
  if (!activity || finishTime === undefined) return false;
  return finishTime >= activity.firstAt && finishTime <= activity.lastAt;
}

function hasItemsLeft({ cards, cardIndex }: StudySession): boolean {
  return countItems(cards.slice(cardIndex)) > 0;
}
