import { router } from "expo-router";

import { SetScreen } from "@/components/sets/SetScreen";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";

export function MarkedScreen() {
  return (
    <SetScreen
      source={{ type: "marked" }}
      header={
        <ListCard>
          <ListRow
            icon="arrow-undo-outline"
            label="Changed your mind?"
            detail="Tap Select, then unmark any that you’d rather be taught."
          />
        </ListCard>
      }
      emptyState={
        <EmptyState
          icon="checkmark-done"
          title="Nothing is marked"
          message="Mark the kanji you already know to skip their lessons."
        >
          <Button label="Mark some kanji" onPress={() => router.push("/known")} />
        </EmptyState>
      }
    />
  );
}
