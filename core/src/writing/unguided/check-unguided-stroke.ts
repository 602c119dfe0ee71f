import { judgeStroke } from "../judge.ts";
import { getModel, type KanjiShape } from "../model.ts";
import type { Polyline } from "../polyline.ts";
import type { StrokeVerdict } from "../verdict.ts";
import { createFirstStrokeMatcher } from "./first-stroke-matcher.ts";
import { createHandMatcher } from "./hand-matcher.ts";

/** Checks the stroke after `accepted`, in a kanji written at the learner's own size and position. */
export function checkUnguidedStroke(
  kanji: KanjiShape,
  drawn: Polyline,
  accepted: readonly Polyline[],
): StrokeVerdict {
  const model = getModel(kanji.strokes);
  return judgeStroke(model, accepted.length, drawn, (points) =>
    accepted.length === 0
      ? createFirstStrokeMatcher(model, points)
      : createHandMatcher(kanji, points, accepted),
  );
}
