import {
  listGainedWords,
  planSession,
  type LocalDate,
  type PlanOptions,
  type WordScope,
} from "@sumizora/core";

import { formatCount } from "@/services/format";

const NAMED_WORD_COUNT = 3;

/** Says what today's lessons have added. */
export function describeGain(today: LocalDate, scope: WordScope): string {
  const newIds = [...scope.itemStates.values()]
    .filter(({ learnedOn, stateBeforeMark }) => learnedOn === today && !stateBeforeMark)
    .map(({ kanjiId }) => kanjiId);
  const wordTexts = listGainedWords(newIds, scope).map(({ text }) => text);
  if (wordTexts.length > 0)
    return `You can now read ${wordTexts.slice(0, NAMED_WORD_COUNT).join("、")}`;
  if (newIds.length > 0) return `You lit ${formatCount(newIds.length, "new star")}.`;
  return "You looked after your stars.";
}

/** Says how Strengthen differs from Start. */
export function describeModes(options: PlanOptions): string {
  const strengthenCount = planSession("strengthen", options).lessons.length;
  const startCount = planSession("standard", options).lessons.length;
  if (strengthenCount === startCount) return "Strengthen reviews your weakest items first.";
  return `Strengthen: mostly review, with ${strengthenCount} new. Start: ${startCount} new.`;
}
