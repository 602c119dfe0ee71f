import {
  countSessionsUntilPick,
  getMissingParts,
  isLearned,
  type KanjiSummary,
  type PlanOptions,
} from "@sumizora/core";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { usePlanOptions } from "@/hooks/useStudyScope";
import { useUserServices } from "@/hooks/useUserServices";
import { formatCount } from "@/services/format";

export function LearnNextButton({ item }: { item: KanjiSummary }) {
  const options = usePlanOptions();
  const { togglePick } = useUserServices().study.lessonChoices;
  if (options.isLocked(item) || isLearned(options.itemStates.get(item.id))) return null;

  const isPicked = options.pickedIds.includes(item.id);
  return (
    <>
      <Button
        variant="tinted"
        label={isPicked ? "Next on your path" : "Learn this next"}
        icon={isPicked ? "checkmark-circle" : "add-circle-outline"}
        onPress={() => togglePick(item.id)}
      />
      {isPicked && (
        <AppText variant="caption" color="muted" align="center">
          {`${describePick(item, options)} Tap again to undo.`}
        </AppText>
      )}
    </>
  );
}

function describePick(item: KanjiSummary, options: PlanOptions): string {
  const sessionCount = countSessionsUntilPick(item.id, options);
  if (sessionCount > 1) return `It will take ${sessionCount} sessions to reach it.`;
  const partCount = getMissingParts(item, options).length;
  return partCount > 0
    ? `In your next session, after ${formatCount(partCount, "part")}.`
    : "In your next session.";
}
