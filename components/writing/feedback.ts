import {
  describeDifference,
  getCatalogueIndex,
  type Confusion,
  type MissReason,
} from "@sumizora/core";

import type { IconName } from "@/components/ui/Icon";
import type { ColorName } from "@/constants/palette";

import type { WritingController } from "./useWritingExercise";

export interface Feedback {
  icon: IconName;
  color: ColorName;
  title: string;
  detail: string;
}

const MISS_FEEDBACK: Record<MissReason, Pick<Feedback, "icon" | "title">> = {
  later: { icon: "swap-vertical", title: "That stroke comes later" },
  swapped: { icon: "swap-vertical", title: "Those two were out of order" },
  repeated: { icon: "copy-outline", title: "That one is already done" },
  reversed: { icon: "swap-horizontal", title: "It goes the other way" },
  tooShort: { icon: "resize", title: "A little too short" },
  tooLong: { icon: "resize", title: "A little too long" },
  straightened: { icon: "return-down-forward", title: "This one turns a corner" },
  wrongShape: { icon: "analytics-outline", title: "Not quite that shape" },
  wrongPosition: { icon: "locate", title: "Not quite there" },
};

const INSTRUCTION_STYLE = { icon: "brush", color: "accent" } as const;

const TAP_FEEDBACK: Feedback = {
  ...INSTRUCTION_STYLE,
  title: "Slide to draw",
  detail: "Even a dot is a short stroke.",
};

export const WATCH_FEEDBACK: Feedback = {
  icon: "eye-outline",
  color: "accent",
  title: "Watch the order",
  detail: "See where each stroke starts.",
};

export function getRivalKeyword({ rivalId }: Confusion): string {
  return getCatalogueIndex().itemsById.get(rivalId)!.keyword;
}

/** Returns undefined while the attempt simply goes on. */
export function getVerdictFeedback(writing: WritingController): Feedback | undefined {
  const { accepted, miss, confusion, status } = writing.attempt;
  if (status === "demonstrating") return WATCH_FEEDBACK;
  if (confusion) {
    return {
      icon: "git-compare-outline",
      color: "accent",
      title: `That is ${confusion.rivalId}, ${getRivalKeyword(confusion)}`,
      detail: describeDifference(writing.kanji, confusion.difference),
    };
  }
  if (writing.isComplete) return getCompletionFeedback(writing);
  if (miss) {
    const detail = `Stroke ${accepted.length + 1} starts at the dot.`;
    return { ...MISS_FEEDBACK[miss.reason], color: "danger", detail };
  }
  return status === "tapped" ? TAP_FEEDBACK : undefined;
}

export function getInstruction(writing: WritingController, isIntroduction: boolean): Feedback {
  const writtenCount = writing.attempt.accepted.length;
  if (!writing.hasGuide) {
    const title = writtenCount === 0 ? "Write it from memory" : "Keep going";
    return { ...INSTRUCTION_STYLE, title, detail: "Your own size is fine." };
  }
  const progress = `Stroke ${writtenCount + 1} of ${writing.kanji.strokeCount}`;
  if (writtenCount > 0) return { ...INSTRUCTION_STYLE, title: "Keep going", detail: progress };
  const detail = isIntroduction ? "Order matters. Start at the dot." : progress;
  return { ...INSTRUCTION_STYLE, title: "Trace the first stroke", detail };
}

function getCompletionFeedback(writing: WritingController): Feedback {
  const { attempt, hasGuide, isClean, remembered } = writing;
  if (isClean) {
    const title = remembered && !hasGuide ? "Written from memory" : "Well written";
    return { icon: "checkmark-circle", color: "success", title, detail: "Every stroke in order." };
  }
  const misses = attempt.missCount === 1 ? "1 miss" : `${attempt.missCount} misses`;
  return {
    icon: "refresh-circle",
    color: "accent",
    title: `Finished with ${misses}`,
    detail: "Try again for a clean run.",
  };
}
