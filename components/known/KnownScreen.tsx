import { getItems, isKnown, JLPT_LEVELS, listSetItems } from "@sumizora/core";
import { z } from "zod";

import { ImportCard } from "@/components/import/ImportCard";
import { useKanjiImport } from "@/components/import/useKanjiImport";
import { openSet } from "@/components/sets/open-set";
import { PreviewGrid } from "@/components/sets/PreviewGrid";
import { useSelection } from "@/components/sets/useSelection";
import { useSetScope } from "@/components/sets/useSetScope";
import { FirstSyncCard } from "@/components/sync/FirstSyncCard";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { useDiscardGuard } from "@/components/ui/useDiscardGuard";
import { useDraft } from "@/hooks/useDraft";
import { useHasSynced } from "@/hooks/useHasSynced";
import { formatNumber } from "@/services/format";

import { LevelPicker } from "./LevelPicker";
import { PreviewNotes } from "./PreviewNotes";
import { formatStoryCount, StoryOptions } from "./StoryOptions";
import { useMarks } from "./useMarks";
import { useStoryImport } from "./useStoryImport";

const TITLE = "Kanji I already know";
const levelsSchema = z.literal(JLPT_LEVELS).array().readonly();

/** Waits for the first sync. Before it, an import would replace stories that it cannot see. */
export function KnownScreen() {
  const hasSynced = useHasSynced();
  if (hasSynced) return <KnownKanjiForm />;
  return (
    <Screen title={TITLE} exit="close">
      <FirstSyncCard />
    </Screen>
  );
}

function KnownKanjiForm() {
  const scope = useSetScope();
  const { markItems } = useMarks();
  const [levels, setLevels] = useDraft("known-levels", levelsSchema, []);
  const kanjiImport = useKanjiImport("known-kanji");
  const { list, fileName, hasInput } = kanjiImport;
  const storyImport = useStoryImport(list.stories);

  const levelIds = levels
    .flatMap((level) => listSetItems({ type: "level", level }, scope))
    .map(({ id }) => id);
  const foundItems = getItems(scope.catalogue, [...new Set([...list.kanjiIds, ...levelIds])]);
  const items = foundItems.filter(({ id }) => !isKnown(scope.itemStates.get(id)));
  const defaultIds = new Set([...list.selectedIds, ...levelIds]);
  const selection = useSelection("known-selection", items, defaultIds);
  const { selectedIds } = selection;
  const markedCount = listSetItems({ type: "marked" }, scope).length;
  const closeScreen = useDiscardGuard(items.length > 0 && (hasInput || selection.hasOverrides));

  function saveChoices(): void {
    const { saveStories, restoreStories, chosenCount } = storyImport;
    const message = describeResult(selectedIds.size, chosenCount);
    const isSaved =
      saveStories() && markItems([...selectedIds], { message, onUndo: restoreStories });
    if (isSaved) closeScreen();
  }

  const header = (
    <>
      {(fileName === undefined || levels.length > 0) && (
        <LevelPicker levels={levels} onChange={setLevels} />
      )}
      <ImportCard label="Text with kanji you know" kanjiImport={kanjiImport} />
      <StoryOptions storyImport={storyImport} />
      <PreviewNotes
        weakCount={items.filter(({ id }) => !defaultIds.has(id)).length}
        lockedCount={items.filter(scope.isLocked).length}
        knownCount={foundItems.length - items.length}
      />
    </>
  );
  const footer = markedCount > 0 && items.length === 0 && (
    <ListCard>
      <ListRow
        icon="arrow-undo-outline"
        label="Marked as known"
        detail="See or undo what you marked"
        value={formatNumber(markedCount)}
        onPress={() => closeScreen(() => openSet({ type: "marked" }))}
      />
    </ListCard>
  );

  return (
    <Screen
      title={TITLE}
      exit="close"
      layout="fixed"
      footer={
        <Button
          label={getSubmitLabel(selectedIds.size, storyImport.chosenCount)}
          disabled={selectedIds.size + storyImport.chosenCount === 0}
          onPress={saveChoices}
        />
      }
    >
      <PreviewGrid
        selection={selection}
        header={header}
        note={getNote(foundItems.length, items.length)}
        footer={footer}
      />
    </Screen>
  );
}

function getNote(foundCount: number, markableCount: number): string {
  if (markableCount > 0) {
    return "Their parts are taught when a lesson first needs them. You can undo this at any time.";
  }
  return foundCount > 0
    ? "There’s nothing new to mark here."
    : "Pick whole levels, paste some text or bring a file. You skip those lessons, and the kanji still come up in reviews.";
}

function getSubmitLabel(kanjiCount: number, storyCount: number): string {
  if (kanjiCount > 0) return `Mark ${formatNumber(kanjiCount)} as known`;
  return storyCount > 0 ? `Save ${formatStoryCount(storyCount)}` : "Mark as known";
}

function describeResult(kanjiCount: number, storyCount: number): string {
  const results = [
    kanjiCount > 0 && `${formatNumber(kanjiCount)} kanji marked as known`,
    storyCount > 0 && `${formatStoryCount(storyCount)} saved`,
  ];
  return results.filter(Boolean).join(", and ");
}
