import { router, useLocalSearchParams } from "expo-router";

import { SetScreen } from "@/components/sets/SetScreen";
import { SetSummary } from "@/components/sets/SetSummary";
import { Button } from "@/components/ui/Button";
import { confirmAction } from "@/components/ui/confirm-action";
import { EmptyState } from "@/components/ui/EmptyState";
import { navigateBack } from "@/services/navigation";

import { useLists } from "./useLists";

export function ListScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { lists, deleteList } = useLists();
  const isSaved = lists.some((list) => list.id === id);
  const source = { type: "list", listId: id } as const;
  const openEditor = () => router.push({ pathname: "/edit-list", params: { id } });

  function confirmDeletion(): void {
    confirmAction({
      title: "Delete this list?",
      message: "It goes from all your devices. What you’ve learned stays.",
      confirmLabel: "Delete",
      onConfirm: () => deleteList(id) && navigateBack(),
    });
  }

  return (
    <SetScreen
      source={source}
      header={<SetSummary source={source} action={{ label: "Edit list", onPress: openEditor }} />}
      footer={isSaved && <Button label="Delete list" variant="danger" onPress={confirmDeletion} />}
      emptyState={
        isSaved ? (
          <EmptyState
            icon="list"
            title="This list is empty"
            message="Paste some kanji, bring a file, or add one from its page."
          >
            <Button label="Edit list" onPress={openEditor} />
          </EmptyState>
        ) : (
          <EmptyState icon="list" title="This list is gone" message="It may have been deleted.">
            <Button label="See your lists" onPress={() => router.dismissTo("/lists")} />
          </EmptyState>
        )
      }
    />
  );
}
