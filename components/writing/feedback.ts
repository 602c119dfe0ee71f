import type { MissReason } from "@sumizora/core";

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
  repeated: { icon: "copy-outline", title: "That one is already done" },
  reversed: { icon: "swap-horizontal", title: "It goes the other way" },
  tooShort: { icon: "resize", title: "A little too short" },
  tooLong: { icon: "resize", title: "A little too long" },
  straightened: { icon: "return-down-forward", title: "This one turns a corner" },
  wrongShape: { icon: "analytics-outline", title: "Not quite that shape" },
  wrongPosition: { icon: "locate", title: "Not quite there" },
};

export const WATCH_FEEDBACK: Feedback = {
  icon: "eye-outline",
  color: "accent",
  title: "Watch the order",
  detail: "See where each stroke starts.",
};

export function getFeedback(writing: WritingController): Feedback {
  const { accepted, miss, status } = writing.attempt;
  if (status === "demonstrating") return WATCH_FEEDBACK;
  if (writing.isComplete) return getCompletionFeedback(writing);
  if (miss) {
    const detail = `Stroke ${accepted.length + 1} starts at the dot.`;
    return { ...MISS_FEEDBACK[miss.reason], color: "danger", detail };
  }
  const instruction = getInstruction(writing);
  const detail = status === "tapped" ? "Even a dot is a short stroke." : instruction.detail;
  return { icon: "brush", color: "accent", title: instruction.title, detail };
}

function getInstruction({ attempt, hasGuide, kanji }: WritingController) {
  const writtenCount = attempt.accepted.length;
  if (!hasGuide) {
    const title = writtenCount === 0 ? "Write it from memory" : "Keep going";
    return { title, detail: "Your own size is fine." };
  }
  const title = writtenCount === 0 ? "Trace the first stroke" : "Keep going";
  return { title, detail: `Stroke ${writtenCount + 1} of ${kanji.strokeCount}` };
}

function getCompletionFeedback({ attempt, hasGuide, isClean }: WritingController): Feedback {
  if (isClean) {
    const title = hasGuide ? "Well written" : "Written from memory";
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
