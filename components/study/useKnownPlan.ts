import { extractKanji, type JlptLevel, planKnownItems, type ReviewInput } from "@sumizora/core";
import { useMemo } from "react";

import { useCatalogue } from "@/hooks/useCatalogue";
import { useStudyScope } from "@/hooks/useStudyScope";
import { useUserServices } from "@/hooks/useUserServices";
import { formatNumber } from "@/services/format";
import { navigateBack } from "@/services/navigation";
import { showToast } from "@/services/toast";

/** `plan` covers the kanji of `levels` and of `text`. It is undefined while the dataset loads. */
export function useKnownPlan(levels: readonly JlptLevel[], text: string) {
  const catalogue = useCatalogue();
  const scope = useStudyScope();
  const { recordReviews } = useUserServices().reviewLog;

  const plan = useMemo(() => {
    if (!catalogue) return undefined;
    const levelItems = catalogue.items.filter(
      ({ jlptLevel }) => jlptLevel !== null && levels.includes(jlptLevel),
    );
    return planKnownItems(
      [...extractKanji(text, catalogue), ...levelItems].map(({ id }) => id),
      scope,
    );
  }, [catalogue, levels, scope, text]);

  function markKnown(): void {
    if (!plan) return;
    const inputs = [...plan.parts, ...plan.items].map(({ id }): ReviewInput => ({
      kanjiId: id,
      kind: "known",
      result: "pass",
      durationMs: 0,
      sessionId: null,
    }));
    if (!recordReviews(inputs)) return;
    showToast({ message: `${formatNumber(plan.items.length)} kanji marked as known` });
    navigateBack();
  }

  return { plan, markKnown };
}
