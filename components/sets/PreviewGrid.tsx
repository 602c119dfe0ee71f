import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { formatItemLabel } from "@/components/kanji/KanjiRow";
import { AppText } from "@/components/ui/AppText";
import { useAccess } from "@/hooks/useAccess";

import { GridTile } from "./GridTile";
import { KanjiGrid } from "./KanjiGrid";
import { SelectionHeading } from "./SelectionHeading";
import type { Selection } from "./useSelection";

interface PreviewGridProps {
  selection: Selection;
  header: ReactNode;
  /** Shown below the grid. */
  note: string;
  footer?: ReactNode;
}

/** Shows every kanji that is about to be marked or saved, and lets the learner untick each. */
export function PreviewGrid({ selection, header, note, footer }: PreviewGridProps) {
  const { isLocked } = useAccess();
  const { items, selectedIds, toggleItem } = selection;
  return (
    <KanjiGrid
      items={items}
      header={header}
      heading={items.length > 0 && <SelectionHeading selection={selection} />}
      footer={
        <>
          <AppText variant="callout" color="muted" style={styles.note}>
            {note}
          </AppText>
          {footer}
        </>
      }
      renderTile={(item, size) => (
        <GridTile
          item={item}
          size={size}
          appearance={selectedIds.has(item.id) ? "known" : "unseen"}
          hasLock={isLocked(item)}
          role="checkbox"
          aria-checked={selectedIds.has(item.id)}
          aria-label={formatItemLabel(item, isLocked(item))}
          onPress={() => toggleItem(item.id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 8 },
});
