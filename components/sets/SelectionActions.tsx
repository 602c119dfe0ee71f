import { isKnown, isMarked } from "@sumizora/core";

import { useMarks } from "@/components/known/useMarks";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EqualRow } from "@/components/ui/EqualRow";
import { useProgress } from "@/hooks/useProgress";
import { formatNumber } from "@/services/format";

interface SelectionActionsProps {
  selectedIds: ReadonlySet<string>;
  onDone: () => void;
}

export function SelectionActions({ selectedIds, onDone }: SelectionActionsProps) {
  const { itemStates } = useProgress();
  const { markItems, confirmUnmark } = useMarks();
  const markableIds = [...selectedIds].filter((id) => !isKnown(itemStates.get(id)));
  const markedIds = [...selectedIds].filter((id) => isMarked(itemStates.get(id)));

  return (
    <>
      {selectedIds.size > 0 && markableIds.length + markedIds.length === 0 && (
        <AppText variant="caption" color="muted" align="center">
          You know these from study, so there’s no mark to change.
        </AppText>
      )}
      <EqualRow>
        <Button
          label={markedIds.length > 0 ? `Unmark ${formatNumber(markedIds.length)}` : "Unmark"}
          variant="secondary"
          disabled={markedIds.length === 0}
          onPress={() => confirmUnmark(markedIds, onDone)}
        />
        <Button
          label={
            markableIds.length > 0 ? `Mark ${formatNumber(markableIds.length)} known` : "Mark known"
          }
          disabled={markableIds.length === 0}
          onPress={() => markItems(markableIds) && onDone()}
        />
      </EqualRow>
    </>
  );
}
