import { getCatalogueIndex, getItems, getPartName, type KanjiSummary } from "@sumizora/core";
import type { ReactNode } from "react";

import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";

import { Glyph } from "./Glyph";
import { formatLevel, LevelBadge } from "./LevelBadge";

interface KanjiRowProps {
  item: KanjiSummary;
  isLocked?: boolean;
  /** Defaults to the names of the parts, unless the item is locked. */
  detail?: string;
  /** Shown in place of `detail`, which screen readers still get. */
  styledDetail?: ReactNode;
  onPress: (id: string) => void;
}

export function KanjiRow({
  item,
  isLocked = false,
  detail = isLocked ? "" : formatPartNames(item),
  styledDetail,
  onPress,
}: KanjiRowProps) {
  const label = formatItemLabel(item, isLocked);
  return (
    <ListRow
      aria-label={detail ? `${label}, ${detail}` : label}
      leading={<Glyph item={item} size={34} />}
      label={item.keyword}
      detail={styledDetail ?? detail}
      trailing={
        <>
          {isLocked && <Icon name="lock-closed" size={15} color="muted" />}
          <LevelBadge item={item} />
        </>
      }
      onPress={() => onPress(item.id)}
    />
  );
}

export function formatItemLabel(item: KanjiSummary, isLocked: boolean): string {
  return `${item.id}, ${item.keyword}, ${formatLevel(item)}${isLocked ? ", locked" : ""}`;
}

function formatPartNames(item: KanjiSummary): string {
  return getItems(getCatalogueIndex(), item.componentIds).map(getPartName).join(" + ");
}
