import {
  getKanjiStatus,
  getSetKey,
  listSetItems,
  type KanjiSummary,
  type SetSource,
} from "@sumizora/core";
import { useState, type ReactNode } from "react";

import { FirstSyncGate } from "@/components/sync/FirstSyncGate";
import { FirstSyncNotice } from "@/components/sync/FirstSyncNotice";
import { ListCard } from "@/components/ui/ListCard";
import { Screen } from "@/components/ui/Screen";
import { TextButton } from "@/components/ui/TextButton";
import { useHasSynced } from "@/hooks/useHasSynced";
import { openKanjiPage } from "@/services/navigation";

import { GridTile } from "./GridTile";
import { KanjiGrid } from "./KanjiGrid";
import { SelectionActions } from "./SelectionActions";
import { SelectionHeading } from "./SelectionHeading";
import { getSetName } from "./set-name";
import { SetActions } from "./SetActions";
import { SetNotices } from "./SetNotices";
import { STATUS_LABELS } from "./status-style";
import { StatusKey } from "./StatusKey";
import { useSelection } from "./useSelection";
import { useSetScope } from "./useSetScope";

interface SetScreenProps {
  source: SetSource;
  /** Cards above and below the grid. */
  header: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactNode;
}

/** The screen of any set of kanji: a level, a list, or the tricky or marked ones. */
export function SetScreen({ source, header, footer, emptyState }: SetScreenProps) {
  const scope = useSetScope();
  const hasSynced = useHasSynced();
  const title = getSetName(source, scope);
  const items = listSetItems(source, scope);
  const selection = useSelection(`set-selection/${getSetKey(source)}`, items);
  const [isSelecting, setIsSelecting] = useState(selection.hasOverrides);

  function toggleSelecting(): void {
    selection.resetSelection();
    setIsSelecting(!isSelecting);
  }

  function renderTile(item: KanjiSummary, size: number) {
    const status = getKanjiStatus(item, scope);
    const isSelected = selection.selectedIds.has(item.id);
    return (
      <GridTile
        item={item}
        size={size}
        appearance={status}
        hasLock={status === "locked"}
        hasCheckmark={isSelected}
        role={isSelecting ? "checkbox" : "button"}
        aria-checked={isSelecting ? isSelected : undefined}
        aria-label={`${item.id}, ${item.keyword}, ${STATUS_LABELS[status]}`}
        onPress={() => (isSelecting ? selection.toggleItem(item.id) : openKanjiPage(item.id))}
      />
    );
  }

  // A list is the learner's own input, whereas the other sets mainly show their progress.
  const isList = source.type === "list";
  if ((!hasSynced && !isList) || items.length === 0) {
    return (
      <Screen title={title} exit="back">
        <FirstSyncGate isSkippable={isList}>
          <ListCard>{emptyState}</ListCard>
          {footer}
        </FirstSyncGate>
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      exit="back"
      layout="fixed"
      trailing={<TextButton label={isSelecting ? "Cancel" : "Select"} onPress={toggleSelecting} />}
      footer={
        isSelecting ? (
          <SelectionActions selectedIds={selection.selectedIds} onDone={toggleSelecting} />
        ) : (
          <SetActions source={source} items={items} />
        )
      }
    >
      <KanjiGrid
        items={items}
        renderTile={renderTile}
        header={
          <>
            {!hasSynced && <FirstSyncNotice />}
            {header}
            <SetNotices source={source} items={items} />
          </>
        }
        heading={
          isSelecting ? (
            <SelectionHeading selection={selection} />
          ) : (
            <StatusKey hasLockedItems={items.some(scope.isLocked)} />
          )
        }
        footer={!isSelecting && footer}
      />
    </Screen>
  );
}
