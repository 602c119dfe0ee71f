import type { Review } from "../contract/reviews.ts";
import { applyRecall } from "./meaning.ts";
import { createMemory, gradeMemory, isDue } from "./memory.ts";
import type { ItemState } from "./types.ts";

/** After this many consecutive passes from memory, earlier look-alikes are no longer listed. */
const RELIABLE_PASS_COUNT = 2;

/** Tracing starts the writing's memory, and only an attempt without the guide grades it. */
export function applyWriting(state: ItemState, review: Review): void {
  const { result, remembered, mistakenForId } = review;
  const now = Date.parse(review.at);

  if (result === "pass") {
    state.writingPasses += 1;
    state.writing ??= { ...createMemory(now), tracedOn: review.day };
  }
  if (state.writing && remembered !== undefined) {
    // The fold copies an item shallowly, so `writing` is still shared with earlier progress.
    state.writing = { ...state.writing };
    gradeMemory(state.writing, remembered ? "pass" : "fail", now);
    if (state.writing.consecutivePasses >= RELIABLE_PASS_COUNT) state.mistakenForIds = [];
  }
  if (remembered && isDue(state, now)) applyRecall(state, "pass", now);
  if (result === "fail" || remembered === false) state.needsRecall = true;
  if (mistakenForId && !state.mistakenForIds.includes(mistakenForId)) {
    state.mistakenForIds = [...state.mistakenForIds, mistakenForId];
  }
}
