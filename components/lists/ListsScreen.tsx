import { router } from "expo-router";

import { SetRow } from "@/components/sets/SetRow";
import { FirstSyncGate } from "@/components/sync/FirstSyncGate";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { ListCard } from "@/components/ui/ListCard";
import { Screen } from "@/components/ui/Screen";

import { useLists } from "./useLists";

export function ListsScreen() {
  const { lists } = useLists();
  const openEditor = () => router.push("/edit-list");
  return (
    <Screen
      title="Your lists"
      exit="back"
      trailing={<IconButton icon="add" label="New list" onPress={openEditor} />}
    >
      <FirstSyncGate isSkippable>
        <ListCard>
          {lists.map(({ id }) => (
            <SetRow key={id} source={{ type: "list", listId: id }} />
          ))}
          {lists.length === 0 && (
            <EmptyState
              icon="list"
              title="No lists yet"
              message="Keep a chapter’s or a test’s kanji together, then learn and practise just those."
            >
              <Button label="Make a list" onPress={openEditor} />
            </EmptyState>
          )}
        </ListCard>
      </FirstSyncGate>
    </Screen>
  );
}
