import type { KanjiSummary } from "@sumizora/core";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { formatCount } from "@/services/format";

import { useLearnNext } from "./useLearnNext";

export function LearnNextButton({ item }: { item: KanjiSummary }) {
  const { canLearn, isNext, missingParts, toggleLearnNext } = useLearnNext(item);
  if (!canLearn) return null;
  return (
    <>
      <Button
        variant="tinted"
        label={isNext ? "Next on your path" : "Learn this next"}
        icon={isNext ? "checkmark-circle" : "add-circle-outline"}
        onPress={toggleLearnNext}
      />
      {isNext && (
        <AppText variant="caption" color="muted" align="center">
          {missingParts.length > 0 &&
            `You’ll learn ${formatCount(missingParts.length, "part")} first. `}
          Tap again to undo.
        </AppText>
      )}
    </>
  );
}
