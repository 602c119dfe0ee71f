import { getCatalogueIndex, getItems } from "@sumizora/core";
import { useLocalSearchParams } from "expo-router";

import { ImportCard } from "@/components/import/ImportCard";
import { useKanjiImport } from "@/components/import/useKanjiImport";
import { openSet } from "@/components/sets/open-set";
import { PreviewGrid } from "@/components/sets/PreviewGrid";
import { useSelection } from "@/components/sets/useSelection";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/ListCard";
import { Screen } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import { useDiscardGuard } from "@/components/ui/useDiscardGuard";

import { useListName } from "./useListName";
import { useLists } from "./useLists";

/** Makes a list, or with an `id` renames one and changes its kanji. */
export function ListEditorScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { lists, saveList } = useLists();
  const list = lists.find((candidate) => candidate.id === id);
  const { fieldProps, isChanged, submitName } = useListName(list);
  const kanjiImport = useKanjiImport(`list-kanji/${list?.id ?? "new"}`);

  const ids = new Set([...(list?.kanji ?? ""), ...kanjiImport.list.kanjiIds]);
  const items = getItems(getCatalogueIndex(), [...ids]);
  const selection = useSelection(`list-selection/${list?.id ?? "new"}`, items, ids);
  const closeScreen = useDiscardGuard(isChanged || kanjiImport.hasInput || selection.hasOverrides);

  function submitList(): void {
    const name = submitName();
    const listId = name && saveList({ name, kanji: [...selection.selectedIds].join("") }, list?.id);
    if (listId) closeScreen(list ? undefined : () => openSet({ type: "list", listId }));
  }

  return (
    <Screen
      title={list ? "Edit list" : "New list"}
      exit="close"
      layout="fixed"
      footer={<Button label="Save list" onPress={submitList} />}
    >
      <PreviewGrid
        selection={selection}
        header={
          <>
            <ListCard>
              <TextField key={list?.name} {...fieldProps} placeholder="Name, such as Chapter 7" />
            </ListCard>
            <ImportCard label="Kanji to add" kanjiImport={kanjiImport} />
          </>
        }
        note={
          ids.size > 0
            ? "Tap a kanji to leave it out."
            : "Keep a chapter’s or a test’s kanji together, then learn and practise just those."
        }
      />
    </Screen>
  );
}
