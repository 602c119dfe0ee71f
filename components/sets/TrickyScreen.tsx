import { EmptyState } from "@/components/ui/EmptyState";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";

import { SetScreen } from "./SetScreen";

export function TrickyScreen() {
  return (
    <SetScreen
      source={{ type: "tricky" }}
      header={
        <ListCard>
          <ListRow
            icon="extension-puzzle-outline"
            label="Everyone has a few"
            detail="These keep slipping, or get mixed up with a look-alike. A story of your own often helps, and each leaves once it holds."
          />
        </ListCard>
      }
      emptyState={
        <EmptyState
          icon="checkmark-circle-outline"
          iconColor="success"
          title="Nothing tricky right now"
          message="If a kanji keeps slipping, it will appear here for extra practice."
        />
      }
    />
  );
}
