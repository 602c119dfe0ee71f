import type { Kanji } from "../catalogue/types.ts";
import { checkStroke } from "./check-stroke.ts";
import { getModel } from "./model.ts";
import type { Polyline } from "./polyline.ts";
import { findConfusion, type Confusion } from "./rivals/find-confusion.ts";
import { getDrawnProfile } from "./stroke-profile.ts";
import { checkUnguidedStroke } from "./unguided/check-unguided-stroke.ts";
import { matchFreeForm } from "./unguided/free-form.ts";
import type { StrokeVerdict } from "./verdict.ts";

/** A stroke whose form costs less is the right kind of stroke, whatever its size and position. */
const MAX_SIMILAR_FORM_COST = 4;

type AttemptVerdict = StrokeVerdict | { ok: false; reason: "otherKanji"; confusion: Confusion };

/** Checks `drawn` by itself, and then for what it reveals about the `accepted` strokes. */
export function checkAttemptStroke(
  { kanji, hasGuide }: { kanji: Kanji; hasGuide: boolean },
  drawn: Polyline,
  accepted: readonly Polyline[],
): AttemptVerdict {
  const checkAfter = (earlier: readonly Polyline[], stroke: Polyline) =>
    hasGuide
      ? checkStroke(kanji.strokes, earlier.length, stroke, earlier)
      : checkUnguidedStroke(kanji, stroke, earlier);
  const verdict = checkAfter(accepted, drawn);
  if (!verdict.ok && verdict.reason === "tap") return verdict;

  // A last stroke of the wrong length or in the wrong place may be what makes it another kanji.
  const isLast = accepted.length === kanji.strokes.length - 1;
  if (isLast && (verdict.ok || hasSimilarForm(kanji, accepted.length, drawn))) {
    const confusion = findConfusion(kanji.rivals, [...accepted, drawn]);
    if (confusion) return { ok: false, reason: "otherKanji", confusion };
  }

  const previous = accepted.at(-1);
  if (verdict.ok || !previous) return verdict;
  const earlier = accepted.slice(0, -1);
  const isSwapped = checkAfter(earlier, drawn).ok && checkAfter([...earlier, drawn], previous).ok;
  return isSwapped ? { ok: false, reason: "swapped" } : verdict;
}

function hasSimilarForm(kanji: Kanji, index: number, drawn: Polyline): boolean {
  const { forms } = getModel(kanji.strokes).getStroke(index);
  const profile = getDrawnProfile(drawn);
  return forms.some((form) => matchFreeForm(profile, form).cost < MAX_SIMILAR_FORM_COST);
}
