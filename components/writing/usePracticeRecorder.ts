import type { WritingOutcome } from "@sumizora/core";
import { useRef } from "react";

import { useForegroundTimer } from "@/hooks/useForegroundTimer";
import { useUserServices } from "@/hooks/useUserServices";

/**
 * A visit records its first pass, and a fail only for its first look-alike. The kanji has just been
 * shown, so nothing counts as remembering. The returned function gives the XP earned, if any.
 */
export function usePracticeRecorder(kanjiId: string) {
  const { recordReviews } = useUserServices().reviewLog;
  const getElapsedMs = useForegroundTimer();
  const recorded = useRef({ pass: false, fail: false, elapsedMs: 0 });

  return function recordOutcome({ result, mistakenForId }: WritingOutcome): number | undefined {
    if (recorded.current[result] || (result === "fail" && !mistakenForId)) return undefined;
    const elapsedMs = getElapsedMs();
    const durationMs = elapsedMs - recorded.current.elapsedMs;
    const reviews = recordReviews([
      { kanjiId, kind: "writing", result, mistakenForId, durationMs, sessionId: null },
    ]);
    if (reviews) recorded.current = { ...recorded.current, [result]: true, elapsedMs };
    return reviews?.[0]?.xp;
  };
}
