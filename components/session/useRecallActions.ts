import type { ReviewResult, SessionCard } from "@sumizora/core";

import { useForegroundTimer } from "@/hooks/useForegroundTimer";
import { useStudyState } from "@/hooks/useStudyState";
import { useUserServices } from "@/hooks/useUserServices";

import type { Action } from "./ActionBar";

/** Returns the buttons of a card that the learner reveals and then grades, unless it is a repeat. */
export function useRecallActions({ role }: SessionCard) {
  const { answerCard, leaveCard, revealAnswer } = useUserServices().study;
  const isRevealed = useStudyState(({ session }) => session?.isRevealed ?? false);
  const getElapsedMs = useForegroundTimer();

  function gradeCard(result: ReviewResult): void {
    answerCard({ result, durationMs: getElapsedMs() });
  }

  function getActions(): Action[] {
    if (!isRevealed) return [{ label: "Show answer", keyName: "Space", onPress: revealAnswer }];
    if (role === "repeat") {
      return [{ label: "Continue", keyName: "Space", onPress: () => leaveCard(getElapsedMs()) }];
    }
    return [
      { label: "Forgot", keyName: "1", variant: "danger", onPress: () => gradeCard("fail") },
      { label: "Knew it", keyName: "2", onPress: () => gradeCard("pass") },
    ];
  }

  return { isRevealed, actions: getActions() };
}
